import {
  dayMs,
  localTime,
  minuteMs,
  startOfLocalDay,
  toMinuteOfDay,
  toMs,
  type Instant,
} from './local-time';

/** Monday to Saturday, in South Africa. */
export const supportOpens = '06:00';
export const supportCloses = '22:00';

const sunday = 7;

const timeOnDay = (day: Instant, time: string) =>
  startOfLocalDay(day) + toMinuteOfDay(time) * minuteMs;

/** `changesAt` is when support next closes if it is open, and when it next opens if it is not. */
export function supportStatus(now: Instant) {
  let day = toMs(now);
  while (localTime(day).weekday === sunday || timeOnDay(day, supportCloses) <= toMs(now)) {
    day += dayMs;
  }
  const isOpen = timeOnDay(day, supportOpens) <= toMs(now);
  return { isOpen, changesAt: timeOnDay(day, isOpen ? supportCloses : supportOpens) };
}
