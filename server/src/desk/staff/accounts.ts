import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../db/connection';
import { refuseInput } from '../../http/errors';
import { found, Refusal } from '../../refusal';
import { hashPassword } from './passwords';
import { staff, staffSessions } from './tables';

export const staffName = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[a-z\d][\w.@-]{1,59}$/, 'Must be 2 to 60 letters, digits, dots, dashes or @');

const staffAccount = z.object({
  name: staffName,
  password: z.string().min(12, 'Must be at least 12 characters').max(200),
});

const endSessionsOf = (db: Database, staffId: string) =>
  db.delete(staffSessions).where(eq(staffSessions.staffId, staffId));

/** Adds a staff account, or gives a known name a new password and signs it out everywhere. */
export async function saveStaff(
  db: Database,
  account: z.input<typeof staffAccount>,
  passwordCost?: number
) {
  const { data, error } = staffAccount.safeParse(account);
  if (error) throw refuseInput(error);
  const passwordHash = await hashPassword(data.password, passwordCost);
  await db.transaction(async (tx) => {
    const { id } = await tx
      .insert(staff)
      .values({ name: data.name, passwordHash })
      .onConflictDoUpdate({ target: staff.name, set: { passwordHash } })
      .returning()
      .then(found);
    await endSessionsOf(tx, id);
  });
}

export function disableStaff(db: Database, name: string) {
  return db.transaction(async (tx) => {
    const [leaver] = await tx
      .update(staff)
      .set({ passwordHash: null })
      .where(eq(staff.name, name.trim().toLowerCase()))
      .returning();
    if (!leaver) throw new Refusal('not_found', undefined, `No staff account is named ${name}.`);
    await endSessionsOf(tx, leaver.id);
  });
}
