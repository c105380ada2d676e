const noBreakSpace = '\u00a0';

/** Built from cents, because Intl's en-ZA separators differ between phones. */
export function formatRand(cents: number) {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  const rand = digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, noBreakSpace);
  return `${cents < 0 ? '-' : ''}R${noBreakSpace}${rand},${digits.slice(-2)}`;
}

/** Reads "36", "36,50", "36.5" and "R 1 234,50" as cents. "1,234" is ambiguous, so it is null. */
export function parseRand(typed: string) {
  const amount = /^(?:r\s*)?(\d{1,7}|\d{1,3}(?:\s\d{3}){1,2})(?:[.,](\d{0,2}))?$/i;
  const [, rand, cents = ''] = amount.exec(typed.trim()) ?? [];
  if (rand === undefined) return null;
  return Number(rand.replace(/\s/g, '')) * 100 + Number(cents.padEnd(2, '0'));
}

/** The one rounding rule for money: half a cent goes up. Both arguments are integers. */
export function divideHalfUp(amount: number, divisor: number) {
  return Math.floor((2 * amount + divisor) / (2 * divisor));
}
