import { photoEndpoints } from '@dwj/core/contract/photos';
import { serve, type Routes } from '../../http/serve';
import { readAttachment } from './queries';
import { saveAttachment } from './save-photo';

export const photoRoutes: Routes = (api, services) => {
  serve(api, photoEndpoints.upload, ({ caller, body }) =>
    saveAttachment(services, { helperId: caller.id, file: body.photo })
  );
  serve(api, photoEndpoints.read, ({ caller, params }) =>
    readAttachment(services, caller.id, params.id)
  );
};
