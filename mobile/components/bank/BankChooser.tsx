import { banks } from '@dwj/core/rules/banks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceSheet } from '~/components/ui/ChoiceSheet';
import { MenuRow } from '~/components/ui/MenuRow';
import { Text } from '~/components/ui/Text';
import { FieldError } from '~/components/ui/TextField';

export type ListedBank = (typeof banks)[number];

type BankChooserProps = {
  /** Null is a bank that is not on the list. */
  value: ListedBank | null | undefined;
  onChange: (bank: ListedBank | null) => void;
  error?: string;
};

export function BankChooser({ value, onChange, error }: BankChooserProps) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const nameOf = (bank: ListedBank | null) => bank?.name ?? t('joining.bank.other');
  return (
    <View className="gap-1.5">
      <Text variant="label">{t('joining.bank.fields.bank')}</Text>
      <MenuRow
        icon="bank-outline"
        title={value === undefined ? t('joining.bank.choose') : nameOf(value)}
        onPress={() => setOpen(true)}
      />
      <FieldError message={error} />
      <ChoiceSheet
        open={open}
        title={t('joining.bank.choose')}
        onClose={() => setOpen(false)}
        choices={[...banks, null].map((bank) => ({ value: bank, label: nameOf(bank) }))}
        selected={value}
        onChoose={onChange}
      />
    </View>
  );
}
