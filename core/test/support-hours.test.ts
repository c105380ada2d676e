import { expect, test } from 'vitest';
import { supportStatus } from '../src/rules/support-hours';

const january = (dayAndTime) => Date.parse(`2027-01-${dayAndTime}+02:00`);

test.each([
  ['Saturday 21:59:59', '09T21:59:59', true, '09T22:00'],
  ['Saturday 22:00', '09T22:00', false, '11T06:00'],
  ['Sunday 10:00', '10T10:00', false, '11T06:00'],
  ['Monday 05:59:59', '11T05:59:59', false, '11T06:00'],
  ['Monday 06:00', '11T06:00', true, '11T22:00'],
  ['Monday 23:30', '11T23:30', false, '12T06:00'],
])('on %s support knows whether it is open, and until when', (_when, now, isOpen, changesAt) => {
  expect(supportStatus(january(now))).toEqual({ isOpen, changesAt: january(changesAt) });
});
