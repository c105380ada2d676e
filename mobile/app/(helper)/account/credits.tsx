import { useTranslation } from 'react-i18next';
import { Card } from '~/components/ui/Card';
import { Screen } from '~/components/ui/Screen';
import { Text } from '~/components/ui/Text';

const credits = [
  {
    title: 'settings.places',
    lines: ['places.credit', 'places.creditOwn', 'settings.placesLicence'],
  },
  { title: 'settings.translations', lines: ['settings.translationsCredit'] },
] as const;

export default function CreditsRoute() {
  const { t } = useTranslation();
  return (
    <Screen title={t('account.menu.credits')}>
      {credits.map(({ title, lines }) => (
        <Card key={title} className="gap-2">
          <Text role="heading" variant="subheading">
            {t(title)}
          </Text>
          {lines.map((line) => (
            <Text key={line} selectable>
              {t(line)}
            </Text>
          ))}
        </Card>
      ))}
    </Screen>
  );
}
