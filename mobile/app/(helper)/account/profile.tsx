import { useTranslation } from 'react-i18next';
import { ProfileForm } from '~/components/profile/ProfileForm';
import { goBack } from '~/components/ui/Header';
import { useNotice } from '~/contexts/NoticeProvider';
import { useLanguageChoice } from '~/hooks/useLanguageChoice';
import { useMe } from '~/hooks/useMe';
import { useProfile } from '~/hooks/useProfile';

export default function EditProfileRoute() {
  const { t } = useTranslation();
  const { announce } = useNotice();
  const { language } = useLanguageChoice();
  const { data: me } = useMe();
  const { form } = useProfile(() => {
    announce({ message: t('joining.profile.saved'), tone: 'success' });
    goBack();
  });

  if (!me) return null;
  return (
    <ProfileForm
      {...form}
      title={t('joining.profile.title')}
      initial={{ ...me, language }}
      submitLabel={t('common.save')}
    />
  );
}
