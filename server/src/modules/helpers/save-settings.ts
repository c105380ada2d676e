import type { Hours, Language } from '@dwj/core/contract/me';
import { eq } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { helpers } from './tables';

/** Hours and radius choose among offers only; they never touch a job she has accepted. */
export async function saveSettings(
  db: Database,
  helperId: string,
  settings: Partial<Hours & { language: Language }>
) {
  await db.update(helpers).set(settings).where(eq(helpers.id, helperId));
}
