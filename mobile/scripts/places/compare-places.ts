import { kmBetween } from '@dwj/core/rules/distance';
import { foldName, type Place } from '@dwj/core/rules/place-search';
import { metroOf } from './metros';

const toleranceKm = 2;

type Verdict = 'checked' | 'unchecked' | 'dropped';

/**
 * Compares a place with the reference's rows of the same name in its metro. The reference's other
 * names are left out, because some of them name a neighbouring or larger area.
 */
export function judgeAgainst(reference: readonly Place[]) {
  const rows = reference.map((row) => ({ ...row, key: foldName(row.name) }));
  return (place: Place): Verdict => {
    const keys = [place.name, ...place.otherNames].map(foldName);
    const distances = rows
      .filter((row) => keys.includes(row.key))
      .map((row) => ({ km: kmBetween(row, place), metro: metroOf(row.municipality) }));
    if (distances.some(({ km }) => km <= toleranceKm)) return 'checked';
    const home = metroOf(place.municipality);
    return distances.some(({ metro }) => metro === home) ? 'dropped' : 'unchecked';
  };
}
