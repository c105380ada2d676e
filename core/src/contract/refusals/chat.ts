export const chatRefusals = {
  thread_read_only: [409, 'This chat is closed. It can be read, but takes no new messages.'],
} as const;
