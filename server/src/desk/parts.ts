import type { DeskPart } from './declare';
import { logPart } from './pages/log';

/** In the order of the menu, the queues and the sections of a helper's page. */
// prettier-ignore
export const parts: DeskPart[] = [
  logPart,
];
