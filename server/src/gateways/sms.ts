export interface SmsGateway {
  /** Rejects when the gateway did not take the message. Never call it inside a transaction. */
  send(phone: string, text: string): Promise<void>;
}
