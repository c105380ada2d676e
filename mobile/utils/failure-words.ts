import type { TFunction } from 'i18next';
import { english } from '~/locales';
import { formatters } from './format';
import { RequestFailure } from './request-failure';

const hasWords = (code: string): code is keyof typeof english.refusals => code in english.refusals;

/**
 * Any failure, in her language. A refusal's details fill the words: a name that ends in "Cents"
 * reads as rand, one that ends in "At" or "Until" as a time, and `retryAfterSeconds` as {{wait}}.
 */
export function describeFailure(t: TFunction, error: unknown): string {
  if (!(error instanceof RequestFailure) || !hasWords(error.code)) return t('common.unknownFault');
  const format = formatters(t);
  const values = Object.entries(error.details).map(([name, value]) => {
    if (name.endsWith('Cents')) return [name, format.rand(Number(value))];
    return [name, /(At|Until)$/.test(name) ? format.dateTime(value) : value];
  });
  const wait = format.wait(Number(error.details.retryAfterSeconds ?? 60) * 1000);
  return t(`refusals.${error.code}`, { replace: { ...Object.fromEntries(values), wait } });
}
