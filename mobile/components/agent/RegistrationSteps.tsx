import { formatPhone } from '@dwj/core/rules/phone';
import { useTranslation } from 'react-i18next';
import { BankSteps } from '~/components/bank/BankSteps';
import { HoursForm } from '~/components/hours/HoursForm';
import { IdCheckForm } from '~/components/id-check/IdCheckForm';
import { RejectionBanner } from '~/components/id-check/RejectionBanner';
import { ProfileForm } from '~/components/profile/ProfileForm';
import { ActionButton } from '~/components/ui/ActionButton';
import { Note } from '~/components/ui/Banner';
import { QueryState } from '~/components/ui/QueryState';
import { Screen } from '~/components/ui/Screen';
import { FieldError } from '~/components/ui/TextField';
import { acceptsPhotos } from '~/hooks/useIdSubmission';
import { registrationSteps, useRegistration } from '~/hooks/useRegistration';
import { RegistrationSummary } from './RegistrationSummary';

type RegistrationStepsProps = { helperId: string; onLeave: () => void; onFinished: () => void };

/** The helper's own forms, one after another, filled in by an agent. */
export function RegistrationSteps({ helperId, onLeave, onFinished }: RegistrationStepsProps) {
  const { t } = useTranslation();
  const registration = useRegistration(helperId, onFinished);
  const { query, step, goTo, profile, idSubmitter, hours, bankCalls, finish } = registration;

  if (!query.data || !step || !idSubmitter.ready) {
    return (
      <Screen title={t('joining.agent.title')} onBack={onLeave}>
        <QueryState query={query}>{() => null}</QueryState>
      </Screen>
    );
  }

  const { helper, idCheck, bank } = query.data;
  const place = registrationSteps.indexOf(step);
  const previous = registrationSteps[place - 1];
  const header = {
    title: t(`joining.agent.steps.${step}`),
    onBack: previous ? () => goTo(previous) : onLeave,
    headerAction: (
      <ActionButton variant="link" label={t('joining.agent.later')} onPress={onLeave} />
    ),
  };
  const progress = (
    <Note
      icon="account-outline"
      message={t('joining.agent.progress', {
        step: place + 1,
        steps: registrationSteps.length,
        phone: formatPhone(helper.phone),
      })}
    />
  );
  const next = t('joining.next');

  switch (step) {
    case 'profile':
      return (
        <ProfileForm
          {...header}
          forSomeoneElse
          initial={helper}
          submitLabel={next}
          onSubmit={profile.run}
          busy={profile.busy}
          error={profile.failure}>
          {progress}
        </ProfileForm>
      );
    case 'id':
      return acceptsPhotos(idCheck) ? (
        <IdCheckForm {...header} forSomeoneElse check={idCheck} submitter={idSubmitter}>
          {progress}
        </IdCheckForm>
      ) : (
        <Screen {...header} footer={<ActionButton label={next} onPress={() => goTo('hours')} />}>
          {progress}
          <RejectionBanner check={idCheck} />
          <Note icon="check" message={t('joining.agent.idSent')} />
        </Screen>
      );
    case 'hours':
      return (
        <HoursForm
          {...header}
          initial={helper}
          submitLabel={next}
          onSubmit={hours.run}
          busy={hours.busy}
          error={hours.failure}>
          {progress}
        </HoursForm>
      );
    case 'bank':
      return (
        <BankSteps {...header} forSomeoneElse helper={helper} saved={bank} calls={bankCalls}>
          {progress}
          <ActionButton
            variant="secondary"
            label={t(bank ? 'joining.agent.keepBank' : 'joining.agent.skipBank')}
            onPress={() => goTo('finish')}
          />
        </BankSteps>
      );
    case 'finish':
      return (
        <Screen
          {...header}
          footer={
            <>
              <FieldError message={finish.failure} />
              <ActionButton
                label={t('joining.agent.finish')}
                busy={finish.busy}
                onPress={finish.run}
              />
            </>
          }>
          {progress}
          <RegistrationSummary registration={query.data} onChange={goTo} />
        </Screen>
      );
  }
}
