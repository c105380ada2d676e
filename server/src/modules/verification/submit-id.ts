import type { IdSubmission } from '@dwj/core/contract/verification';
import type { Database } from '../../db/connection';
import { Refusal } from '../../refusal';
import type { Services } from '../../services';
import { clearAlerts } from '../alerts/clear-alerts';
import { lockHelper } from '../helpers/queries';
import { preparePhoto } from '../photos/save-photo';
import { photos } from '../photos/tables';
import { readSubmissions, triesLeftAfter } from './queries';
import { setStatus } from './set-status';
import { idSubmissions } from './tables';

/** `lock` takes her row, and may refuse: an agent's also checks that the registration is open. */
export async function submitId(
  services: Services,
  helperId: string,
  { clientId, idType, ...files }: IdSubmission,
  lock: typeof lockHelper = lockHelper
) {
  const { db, clock } = services;

  /** Nothing for a repeat of a submission that is already in. */
  async function nextAttempt(tx: Database) {
    const { homeLat, verification } = await lock(tx, helperId);
    const earlier = await readSubmissions(tx, helperId);
    if (earlier.some((submission) => submission.clientId === clientId?.toLowerCase())) return;
    if (homeLat === null) throw new Refusal('profile_needed');
    if (verification === 'Pending') throw new Refusal('id_check_waiting');
    if (verification === 'Approved') throw new Refusal('id_already_approved');
    if (triesLeftAfter(earlier) <= 0) throw new Refusal('id_tries_used');
    return earlier.length + 1;
  }

  // Asked before the slow work on the photos, and again when they are stored.
  if (!(await db.transaction(nextAttempt))) return;
  const prepare = (field: keyof typeof files, file: File) =>
    preparePhoto(services, { helperId, kind: 'identity', file, field });
  const front = await prepare('idFront', files.idFront);
  const back = idType === 'Card' && files.idBack ? [await prepare('idBack', files.idBack)] : [];
  const selfie = await prepare('selfie', files.selfie);

  await db.transaction(async (tx) => {
    const attempt = await nextAttempt(tx);
    if (!attempt) return;
    await tx.insert(photos).values([front, ...back, selfie]);
    await tx.insert(idSubmissions).values({
      ...{ helperId, attempt, clientId, idType },
      idFrontPhotoId: front.id,
      idBackPhotoId: back[0]?.id,
      selfiePhotoId: selfie.id,
      submittedAt: clock.now(),
    });
    await clearAlerts(tx, helperId, { kind: 'id_rejected' });
    await setStatus(tx, helperId, 'Pending');
  });
}
