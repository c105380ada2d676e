import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { maskPhoneNumbers, phoneMask } from '../src/rules/masking';

describe('masking phone numbers', () => {
  test.each([
    '082 123 4567',
    '0821234567',
    '+27(0)82-123-4567',
    '+27 82 123 4567',
    '27821234567',
    '0027 82 123 4567',
    'O82.123.4567',
    'o82 123 45o7',
    '0 8 2 1 2 3 4 5 6 7',
    '(011) 123-4567',
    '082  -  123  -  4567',
    '082:123:4567',
    '082\n123\n4567',
    '082\u200b123\u200b4567',
    '82 123 4567',
    '+263 77 123 4567',
    '00263771234567',
    '00266 5812 3456',
    '08, 21, 23, 45, 67',
    '0, 8, 2, 1, 2, 3, 4, 5, 6, 7',
  ])('%j is hidden, and the words around it stay', (number) => {
    expect(maskPhoneNumbers(`Call ${number} ok?`)).toBe(`Call ${phoneMask} ok?`);
  });

  test.each([
    'R 1 234,50',
    'R 140,92 + R 20,00 = R 160,92',
    '06-01-2027 08:00',
    '06/01/2027 08h00',
    '2027-01-06 08:00',
    '06 01 2027 08h00',
    '08:00-12:00',
    '08.00-12.00',
    '0800-1200',
    '08:00 - 12:00, 13:00 - 16:00',
    '08:00, 09:00 or 10:00',
    '07:30 08:30 09:30',
    '08.00 - 12.00, 13.00 - 16.00',
    'gate 4521#',
    '10111',
    'Unit 27, 1234 Main Road, 2196',
    'No 12, room 3',
    'Prepaid token 0712 3456 7890 1234 5678',
    'meter 07123456789',
    'account 00123456789',
    '0800-1200, 1300-1600',
    'Fridays 01, 08, 15, 22, 29 Jan',
    'Wednesdays 27, 3, 10, 17, 24, 31',
  ])('%j is kept', (text) => {
    expect(maskPhoneNumbers(text)).toBe(text);
  });

  test.each([
    ['0821234567 0831234567', '••• •••'],
    ['08:00 082 123 4567', '08:00 •••'],
    ['082 123 4567 08:00', '••• 08:00'],
    ['06-01-2027 0821234567', '06-01-2027 •••'],
    ['gate 4521 082 123 4567', 'gate 4521 •••'],
    ['wa.me/27821234567', 'wa.me/•••'],
    ['tel:0821234567:1', 'tel:•••:1'],
    ['no0821234567', 'no•••'],
  ])('%j becomes %j', (typed, stored) => {
    expect(maskPhoneNumbers(typed)).toBe(stored);
  });

  test('no way of spacing a cellphone number leaves it readable', () => {
    const gap = fc.constantFrom('', '', ' ', '-', '.', ' - ');
    const spaced = fc
      .tuple(fc.integer({ min: 600_000_000, max: 849_999_999 }), fc.array(gap, { minLength: 10 }))
      .map(([number, gaps]) => [...`0${number}`].map((digit, at) => gaps[at] + digit).join(''));
    fc.assert(
      fc.property(spaced, (typed) => {
        expect(maskPhoneNumbers(`My number is ${typed}.`)).not.toMatch(/\d/);
      }),
      { seed: 7, numRuns: 5000 }
    );
  });
});
