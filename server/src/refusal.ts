import { refusals, type RefusalBody, type RefusalCode } from '@dwj/core/contract/refusals';

/** An expected "no" with a code. Thrown, so that it also rolls back its transaction. */
export class Refusal extends Error {
  readonly status: number;

  constructor(
    readonly code: RefusalCode,
    readonly details?: RefusalBody['details'],
    message: string = refusals[code][1]
  ) {
    super(message);
    this.status = refusals[code][0];
  }
}

export const secondsUntil = (until: Date, now: Date) =>
  Math.ceil((until.getTime() - now.getTime()) / 1000);

export const refuseUntil = (code: RefusalCode, until: Date, now: Date) =>
  new Refusal(code, { retryAfterSeconds: secondsUntil(until, now) });

/** The first row, or a 404 when the query found nothing of hers. */
export function found<Row>([row]: Row[]) {
  if (row === undefined) throw new Refusal('not_found');
  return row;
}
