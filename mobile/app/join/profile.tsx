import { formatPhone } from '@dwj/core/rules/phone';
import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ProfileForm } from '~/components/profile/ProfileForm';
import { ActionButton } from '~/components/ui/ActionButton';
import { Note } from '~/components/ui/Banner';
import { useSignedIn } from '~/contexts/SignInProvider';
import { useLanguageChoice } from '~/hooks/useLanguageChoice';
import { useMe } from '~/hooks/useMe';
import { useProfile } from '~/hooks/useProfile';

export default function FirstProfileRoute() {
  const { t } = useTranslation();
  const { signOut } = useSignedIn();
  const { language } = useLanguageChoice();
  const { data: me } = useMe();
  const { form, speak } = useProfile();

  if (!me) return null;
  if (me.hasProfile) return <Redirect href="/join/id-check" withAnchor />;
  return (
    <ProfileForm
      {...form}
      title={t('joining.profile.title')}
      onBack={false}
      headerAction={<ActionButton variant="link" label={t('common.signOut')} onPress={signOut} />}
      initial={{ ...me, language }}
      onLanguage={speak}
      submitLabel={t('joining.next')}>
      <Note
        icon="cellphone"
        message={t('joining.profile.signedInAs', { phone: formatPhone(me.phone) })}
      />
    </ProfileForm>
  );
}
