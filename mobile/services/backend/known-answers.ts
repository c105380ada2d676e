const capacity = 50;

/**
 * The last answer to each GET, so that an unchanged one costs only a 304. The server forbids the
 * phone's own HTTP cache, which would outlive her sign-out.
 */
export function knownAnswers() {
  const answers = new Map<string, { etag: string; answer: unknown }>();
  return {
    find: (url: string) => answers.get(url),
    keep(url: string, etag: unknown, answer: unknown) {
      answers.delete(url);
      if (typeof etag === 'string') answers.set(url, { etag, answer });
      const [oldest] = answers.keys();
      if (oldest && answers.size > capacity) answers.delete(oldest);
    },
  };
}

export type KnownAnswers = ReturnType<typeof knownAnswers>;
