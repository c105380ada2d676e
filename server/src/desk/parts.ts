import type { DeskPart, Page } from './declare';
import { agentPart } from './pages/agents';
import { bankPart } from './pages/bank-accounts';
import { findHelperPart } from './pages/find-helper';
import { helperPage } from './pages/helper';
import { idCheckPart } from './pages/id-checks';
import { jobsPart } from './pages/jobs';
import { logPart } from './pages/log';
import { wagePart } from './pages/minimum-wage';
import { offerPart } from './pages/offers';
import { payoutsPart } from './pages/payouts';
import { queuesPage } from './pages/queues';
import { reportsPart } from './pages/reports';
import { supportPart } from './pages/support';
import { walletPart } from './pages/wallet';

/** In the order of the menu, the queues and the sections of a helper's page. */
const parts: DeskPart[] = [
  reportsPart,
  supportPart,
  findHelperPart,
  idCheckPart,
  bankPart,
  offerPart,
  jobsPart,
  walletPart,
  payoutsPart,
  agentPart,
  wagePart,
  logPart,
];

export const pages: Page[] = [
  queuesPage(parts),
  helperPage(parts),
  ...parts.flatMap((part) => part.pages ?? []),
];
export const actions = parts.flatMap((part) => part.actions ?? []);
