import { expect, test } from 'vitest';
import { oneTimeCode, personName } from '../src/contract/fields';
import { formatPhone, normalisePhone } from '../src/rules/phone';

test.each([
  '082 123 4567',
  '27821234567',
  '+27 (0)82-123-4567',
  '0027 82 123 4567',
  '82 123 4567',
  '\u202a+27 82 123 4567\u202c',
])('"%s" is the number +27821234567', (typed) => {
  expect(normalisePhone(typed)).toBe('+27821234567');
});

test.each(['082 123 456', '082 123 45678', '011 123 4567', '080 123 4567', '+263 77 123 4567', ''])(
  '"%s" is not a South African cellphone number',
  (typed) => {
    expect(normalisePhone(typed)).toBeNull();
  }
);

test('a number is shown the way she would say it', () => {
  expect(formatPhone('+27821234567')).toBe('082 123 4567');
});

test('a code keeps its leading zero and forgives spaces', () => {
  expect(oneTimeCode.parse(' 012 345 ')).toBe('012345');
  expect(oneTimeCode.safeParse('12345').success).toBe(false);
});

test('names may hold apostrophes, hyphens and accents, but not markup or digits', () => {
  const names = ["N'wa-Mhlongo", 'Zoë', 'van der Merwe', 'Ṱhanyani'];
  expect(names.map((name) => personName.parse(` ${name} `))).toEqual(names);
  expect(['<b>', '0821234567', ' '].filter((name) => personName.safeParse(name).success)).toEqual(
    []
  );
});
