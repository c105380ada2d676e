import { deletionEndpoints } from '@dwj/core/contract/deletion';
import { serve, type Routes } from '../../http/serve';
import { deleteAccount, readDeletionBlocks } from './delete-account';

export const deletionRoutes: Routes = (api, { db, clock }) => {
  serve(api, deletionEndpoints.readBlocks, ({ caller }) =>
    readDeletionBlocks(db, caller.id, clock.now())
  );
  serve(api, deletionEndpoints.deleteAccount, ({ caller }) =>
    deleteAccount(db, caller.id, clock.now())
  );
};
