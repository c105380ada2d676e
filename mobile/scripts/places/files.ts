import { CsvError } from 'csv-parse/sync';
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { PlacesFileError, readPlaces, type PlaceRow } from './read-places';

export const ownTablePath = resolve(__dirname, '../../assets/places/model-written.csv');

/** For the command line: a fault in the file ends the process with one line that names it. */
export function withPlacesFile<Result>(path: string, handle: (rows: PlaceRow[]) => Result) {
  try {
    return handle(readPlaces(readFileSync(path, 'utf8')));
  } catch (error) {
    const isAboutFile =
      error instanceof PlacesFileError ||
      error instanceof CsvError ||
      (error instanceof Error && 'syscall' in error);
    if (!isAboutFile) throw error;
    console.error(`${path}: ${error.message}`);
    return process.exit(1);
  }
}
