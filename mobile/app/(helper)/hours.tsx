import type { Hours } from '@dwj/core/contract/me';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HoursForm } from '~/components/hours/HoursForm';
import { LeaveSheet } from '~/components/ui/LeaveSheet';
import { useFormat } from '~/hooks/useFormat';
import { useLeaveGuard } from '~/hooks/useLeaveGuard';
import { useOfferAccess } from '~/hooks/useOfferAccess';
import { useOfferChart } from '~/hooks/useOfferChart';
import { useSaveHours } from '~/hooks/useSaveHours';
import { applyHint, blocksOn, sameHours, showTimes, type HintParams } from '~/utils/week-edits';

export default function HoursRoute() {
  const { me, lock } = useOfferAccess();
  return me && <HoursEditor saved={me} canCount={!lock} />;
}

function HoursEditor({ saved, canCount }: { saved: Required<Hours>; canCount: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const params = useLocalSearchParams<HintParams>();
  const [hinted] = useState(() => applyHint(saved, params));
  const [edited, setEdited] = useState<Required<Hours>>();
  const [done, setDone] = useState(false);
  const chart = useOfferChart((edited ?? hinted ?? saved).availability, canCount && !done);
  const save = useSaveHours(() => setDone(true));
  const guard = useLeaveGuard(!done && edited !== undefined && !sameHours(edited, saved));

  // After the render that lifts the guard.
  useEffect(() => {
    if (done) router.dismissTo('/');
  }, [done]);

  const weekday = Number(params.day);
  const filledIn =
    hinted &&
    (params.day
      ? t('hours.filledDay', {
          day: format.weekday(weekday),
          times: blocksOn(hinted.availability, weekday).map(showTimes).join(', '),
        })
      : t('hours.filledRadius', { km: hinted.radiusKm }));

  return (
    <>
      <HoursForm
        title={t('hours.title')}
        initial={hinted ?? saved}
        chart={chart}
        submitLabel={t('common.save')}
        busy={save.busy}
        error={save.failure}
        onChange={setEdited}
        note={edited ? undefined : filledIn}
        onSubmit={save.run}
      />
      <LeaveSheet guard={guard} message={t('hours.staysAsItWas')} />
    </>
  );
}
