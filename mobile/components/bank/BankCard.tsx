import type { BankAccount } from '@dwj/core/contract/bank';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '~/components/ui/Card';
import { Text } from '~/components/ui/Text';

type BankCardProps = {
  account: Pick<BankAccount, 'bank' | 'holder' | 'branchCode' | 'accountType'>;
  accountNumber: string;
};

export function BankCard({ account, accountNumber }: BankCardProps) {
  const { t } = useTranslation();
  const { bank, holder, branchCode } = account;
  const accountType = t(`joining.bank.types.${account.accountType}`);
  const facts = { bank, holder, accountNumber, branchCode, accountType };
  return (
    <Card className="gap-2">
      {(Object.keys(facts) as (keyof typeof facts)[]).map((fact) => (
        <View key={fact} className="flex-row flex-wrap justify-between gap-x-3">
          <Text tone="muted" className="max-w-full">
            {t(`joining.bank.fields.${fact}`)}
          </Text>
          <Text variant="strong" className="ml-auto max-w-full text-right">
            {facts[fact]}
          </Text>
        </View>
      ))}
    </Card>
  );
}
