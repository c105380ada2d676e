import { appRefusals } from '@dwj/core/contract/refusals';
import * as af from '~/locales/af';
import * as en from '~/locales/en';
import * as xh from '~/locales/xh';
import * as zu from '~/locales/zu';

const flatten = (words, path = []) =>
  Object.entries(words).flatMap(([key, value]) =>
    typeof value === 'string' ? [[[...path, key].join('.'), value]] : flatten(value, [...path, key])
  );

/** Each key with its placeholders, such as "chat.tooLong {{max}}". */
const shapeOf = (words) =>
  flatten(words)
    .map(([key, text]) => [key, ...new Set(text.match(/{+[^{}]*}+/g)?.sort())].join(' '))
    .sort();

const isSentence = (text) => text.replace(/{{\w+}}/g, '').match(/\p{L}{2,}/gu)?.length >= 3;

describe.each(Object.entries({ zu, xh, af }))('the translation "%s"', (_language, words) => {
  test('has every key and placeholder of English, and no others', () => {
    expect(shapeOf(words)).toEqual(shapeOf(en));
  });

  test('leaves nothing blank, and no sentence in English', () => {
    const english = new Map(flatten(en));
    const untranslated = flatten(words).filter(
      ([key, text]) => text.trim() === '' || (isSentence(text) && text === english.get(key))
    );
    expect(untranslated).toEqual([]);
  });

  test('names seven different days and twelve different months', () => {
    const { weekdays, weekdaysShort, monthsShort } = words.common;
    const counts = [weekdays, weekdaysShort, monthsShort].map(
      (names) => new Set(names.split(' ')).size
    );
    expect(counts).toEqual([7, 7, 12]);
  });
});

test('each refusal that the app can meet is worded once, and nothing else is', () => {
  const worded = Object.values(en).flatMap((subject) => Object.keys(subject.refusals ?? {}));
  const silences = ['offline', 'timeout', 'unreachable'];
  expect(worded.sort()).toEqual([...Object.keys(appRefusals), ...silences].sort());
});
