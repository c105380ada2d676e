import { walletEndpoints } from '@dwj/core/contract/wallet';
import { serve, type Routes } from '../../http/serve';
import { readWallet } from './read-wallet';

export const walletRoutes: Routes = (api, { db, clock }) => {
  serve(api, walletEndpoints.read, ({ caller, query }) =>
    readWallet(db, caller.id, clock.now(), query.cursor)
  );
};
