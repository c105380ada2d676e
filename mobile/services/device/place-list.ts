import { indexPlaces } from '@dwj/core/rules/place-search';

/** The list ships inside the app, but is read only when she opens the search. */
export async function loadPlaceSearch() {
  const { default: rows } = await import('~/assets/generated/places.json');
  return indexPlaces(
    rows.map(([name, municipality, lat, lng, ...otherNames]) => ({
      name,
      municipality,
      lat,
      lng,
      otherNames,
    }))
  );
}
