import type { ComponentChildren } from 'preact';
import type { z } from 'zod';
import type { Database } from '../db/connection';
import type { Logged } from '../modules/audit/tables';
import type { helpers } from '../modules/helpers/tables';
import type { Services } from '../services';
import type { StaffMember } from './staff/sessions';

export const deskPrefix = '/desk';

/** In an action, `db` and `services.db` are both its transaction. */
export interface Visit {
  services: Services;
  db: Database;
  now: Date;
  staff: StaffMember;
}

export interface PageVisit extends Visit {
  /** Records that private data was shown. */
  log(action: string, logged: Logged): Promise<unknown>;
}

type Content = Promise<ComponentChildren> | ComponentChildren;

export interface Page<Input = unknown> {
  /** Under /desk, with ":name" for a parameter. */
  path: string;
  title: string;
  /** Its label in the menu, if it has a place there. */
  menu?: string;
  /** Reads the path's parameters and the query string, as one object. */
  input?: z.ZodType<Input>;
  render(visit: PageVisit, input: Input): Content;
}

export interface Outcome {
  log: Logged;
  notice?: string;
  /** Under /desk. Staff stay on the same page without it. */
  goTo?: string;
  /** Downloaded under its name, in place of the notice. */
  file?: File;
}

/** It commits together with its log entry. A Refusal undoes both and is shown on the form. */
export interface Action<Input = unknown> {
  /** As the log shows it, such as "approve-id". */
  name: string;
  input: z.ZodType<Input>;
  run(visit: Visit, input: Input): Promise<Outcome>;
}

export interface Waiting {
  text: string;
  /** Under /desk. */
  path: string;
  since: Date;
}

export interface Queue {
  title: string;
  /** The most pressing first. */
  list(visit: Visit, limit: number): Promise<Waiting[]>;
}

export interface HelperSection {
  title: string;
  /** A deleted helper has a page too, for her financial records. */
  render(visit: PageVisit, helper: typeof helpers.$inferSelect): Content;
}

/** What one subject adds to the desk. Each is listed in parts.ts. */
export interface DeskPart {
  pages?: Page[];
  actions?: Action[];
  queues?: Queue[];
  helperSections?: HelperSection[];
  /** Shown above the queues, unless it gives nothing. */
  warning?(visit: Visit): Content;
}

export const page = <Input>(definition: Page<Input>) => definition;
export const action = <Input>(definition: Action<Input>) => definition;
