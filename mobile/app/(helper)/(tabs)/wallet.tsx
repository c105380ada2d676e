import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '~/components/ui/EmptyState';
import { QueryState } from '~/components/ui/QueryState';
import { Screen } from '~/components/ui/Screen';
import { ShowOlder } from '~/components/ui/ShowOlder';
import { Text } from '~/components/ui/Text';
import { Balances } from '~/components/wallet/Balances';
import { TransactionCard } from '~/components/wallet/TransactionCard';
import { useWatchedWallet } from '~/hooks/useWallet';

export default function WalletRoute() {
  const { t } = useTranslation();
  const { wallet, older } = useWatchedWallet();
  return (
    <Screen inTabs onRefresh={wallet.refetch}>
      <Text role="heading" variant="title">
        {t('common.tabs.wallet')}
      </Text>
      <QueryState query={wallet}>
        {(data) => (
          <>
            <Balances wallet={data} onBank={() => router.navigate('/account/bank')} />
            {data.transactions.length === 0 ? (
              <EmptyState
                icon="wallet-outline"
                title={t('wallet.none')}
                message={t('wallet.hint')}
              />
            ) : (
              <Text role="heading" variant="subheading" className="mt-2">
                {t('wallet.transactions')}
              </Text>
            )}
            {[...data.transactions, ...older.rows].map((transaction) => (
              <TransactionCard key={transaction.id} transaction={transaction} />
            ))}
            <ShowOlder older={older} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
