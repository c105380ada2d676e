// Marks each row of the model-written table against a reference list. No position is changed.
import { stringify } from 'csv-stringify/sync';
import { writeFileSync } from 'node:fs';
import { judgeAgainst } from './places/compare-places';
import { ownTablePath, withPlacesFile } from './places/files';

const referencePath = process.argv[2];
if (!referencePath) {
  console.error('Usage: npx tsx mobile/scripts/check-places.ts <reference.csv>');
  process.exit(2);
}

const judge = withPlacesFile(referencePath, judgeAgainst);
const rows = withPlacesFile(ownTablePath, (places) =>
  places.map((place) => ({
    name: place.name,
    municipality: place.municipality,
    lat: place.lat.toFixed(3),
    lng: place.lng.toFixed(3),
    alt_names: place.otherNames.join('|'),
    check: judge(place),
  }))
);
writeFileSync(ownTablePath, stringify(rows, { header: true }));

const counts: Record<string, Record<string, number>> = {};
for (const row of [...rows, ...rows.map((each) => ({ ...each, municipality: 'All' }))]) {
  const tally = (counts[row.municipality] ??= { checked: 0, unchecked: 0, dropped: 0 });
  tally[row.check] = (tally[row.check] ?? 0) + 1;
}
console.table(counts);
