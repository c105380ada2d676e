import { walletEndpoints } from '@dwj/core/contract/wallet';
import { useQuery } from '@tanstack/react-query';
import { callEndpoint } from '~/services/backend/client';

/** Her balances, with the newest transactions. */
export const useWallet = () =>
  useQuery({
    queryKey: ['wallet'],
    queryFn: () => callEndpoint(walletEndpoints.read, { query: {} }),
  });
