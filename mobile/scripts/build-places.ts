// Writes the list that the suburb search reads. PLACES_CSV names an operator's list to use instead.
import type { Place } from '@dwj/core/rules/place-search';
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import { ownTablePath, withPlacesFile } from './places/files';
import { mergePlaces } from './places/merge-places';
import { readTowns } from './places/towns';

const output = resolve(process.argv[2] ?? `${__dirname}/../assets/generated/places.json`);
const operatorsList = process.env.PLACES_CSV;

const places = operatorsList
  ? withPlacesFile(resolve(__dirname, '../..', operatorsList), mergePlaces)
  : withPlacesFile(ownTablePath, (rows) =>
      mergePlaces([...rows.filter(({ check }) => check !== 'dropped'), ...readTowns()])
    );

// Three decimals are about 100 m.
const rounded = (degrees: number) => Number(degrees.toFixed(3));
const toRow = ({ name, municipality, lat, lng, otherNames }: Place) => [
  name,
  municipality,
  rounded(lat),
  rounded(lng),
  ...otherNames,
];

mkdirSync(dirname(output), { recursive: true });
writeFileSync(output, JSON.stringify(places.map(toRow)));
