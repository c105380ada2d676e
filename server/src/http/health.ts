import { operatingEndpoints } from '@dwj/core/contract/operating';
import { sql } from 'drizzle-orm';
import { serve, type Routes } from './serve';

export const healthRoute: Routes = (api, { db }) =>
  serve(api, operatingEndpoints.health, async ({ reply }) => {
    const healthy = await db.execute(sql`select`).then(
      () => true,
      () => false
    );
    reply.status(healthy ? 200 : 503);
    return { healthy };
  });
