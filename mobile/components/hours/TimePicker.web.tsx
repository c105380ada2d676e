import { earliestStart, latestEnd } from '@dwj/core/rules/availability';
import { toClockTime, toMinuteOfDay } from '@dwj/core/rules/local-time';
import type { TimePickerProps } from './TimePicker';

const stepMinutes = 15;
const first = toMinuteOfDay(earliestStart);
const steps = Array.from({ length: (toMinuteOfDay(latestEnd) - first) / stepMinutes + 1 }, (_, n) =>
  toClockTime(first + n * stepMinutes)
);

/** A list, because a browser's time field shows AM and PM wherever the browser is set to. */
export function TimePicker({ label, value, onChange }: TimePickerProps) {
  return (
    <select
      aria-label={label}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      className="min-h-[52px] rounded-card border border-outline bg-page px-3 font-strong text-lg text-ink">
      {[...new Set([...steps, value])].sort().map((time) => (
        <option key={time}>{time}</option>
      ))}
    </select>
  );
}
