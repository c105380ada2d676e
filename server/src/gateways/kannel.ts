import type { SmsGateway } from './sms';

interface KannelSettings {
  /** The sendsms address of Kannel's smsbox. */
  url: string;
  username: string;
  password: string;
  sender: string;
}

const acceptedStatus = 202;
const giveUpAfterMs = 8_000;

// Kannel turns anything else into "?", unless the text is sent as UCS-2 at 70 characters a part.
const gsmAlphabet = /^[\n\r -_a-~£¥èéùìòÇØøÅåÆæßÉ¤¡ÄÖÑÜ§¿äöñüà€]*$/;

/** Sends through a self-hosted Kannel. `onFailure` hears why, never the number or the text. */
export function kannelGateway(
  { url, username, password, sender }: KannelSettings,
  onFailure: (error: unknown) => void
): SmsGateway {
  async function post(phone: string, typed: string) {
    // Rand amounts hold no-break spaces, which would more than double the cost of a message.
    const text = typed.replaceAll('\u00a0', ' ');
    const answer = await fetch(url, {
      method: 'POST',
      // The password goes to this address and no other.
      redirect: 'error',
      signal: AbortSignal.timeout(giveUpAfterMs),
      headers: {
        'content-type': 'text/plain; charset=UTF-8',
        'x-kannel-username': username,
        'x-kannel-password': password,
        'x-kannel-from': sender,
        'x-kannel-to': phone,
        'x-kannel-coding': gsmAlphabet.test(text) ? '0' : '2',
      },
      body: text,
    });
    await answer.body?.cancel();
    if (answer.status !== acceptedStatus) {
      throw Object.assign(new Error('Kannel refused an SMS.'), { code: `HTTP ${answer.status}` });
    }
  }

  return {
    send: (phone, text) =>
      post(phone, text).catch((error: unknown) => {
        onFailure(error);
        throw error;
      }),
  };
}
