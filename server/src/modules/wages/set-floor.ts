import type { WageFloor } from '@dwj/core/contract/wages';
import type { Database } from '../../db/connection';
import { publish } from '../../events';
import { wageFloors } from './tables';

declare module '../../events' {
  interface ServerEvents {
    'floor.changed': object;
  }
}

export async function setWageFloor(db: Database, floor: WageFloor) {
  await db
    .insert(wageFloors)
    .values(floor)
    .onConflictDoUpdate({ target: wageFloors.effectiveFrom, set: floor });
  await publish(db, 'floor.changed', {});
}
