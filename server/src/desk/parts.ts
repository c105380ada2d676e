import type { DeskPart } from './declare';
import { jobsPart } from './pages/jobs';
import { logPart } from './pages/log';
import { payoutsPart } from './pages/payouts';
import { reportsPart } from './pages/reports';
import { supportPart } from './pages/support';
import { walletPart } from './pages/wallet';

/** In the order of the menu, the queues and the sections of a helper's page. */
// prettier-ignore
export const parts: DeskPart[] = [
  reportsPart,
  supportPart,
  jobsPart,
  walletPart,
  payoutsPart,
  logPart,
];
