import type { Point } from './distance';

export interface Place extends Point {
  name: string;
  municipality: string;
  otherNames: string[];
}

const shortForms: Record<string, string> = { saint: 'st', mount: 'mt' };
const longestQuery = 60;
/** In a shorter text, one wrong letter is a different name. */
const shortestWithTypo = 4;

const wordsOf = (text: string) =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .match(/[a-z0-9]+/g) ?? [];

/** A name without its case, accents, spacing and punctuation. */
export const foldName = (name: string) => wordsOf(name).join('');

/** Evens out the spellings that signs and people disagree on: Thembisa and Tembisa, Mt and Mount. */
const bySound = (words: string[]) =>
  words
    .map((word) => (Object.hasOwn(shortForms, word) ? shortForms[word] : word))
    .join('')
    .replace(/([bdkpt])h/g, '$1')
    .replace(/(.)\1+/g, '$1');

/** Whether the name starts with what was typed, but for one wrong, missing, extra or swapped letter. */
function startsWithOneTypo(name: string, typed: string) {
  let at = 0;
  while (at < typed.length && typed[at] === name[at]) at += 1;
  const [rest, typedRest] = [name.slice(at), typed.slice(at)];
  return (
    rest.slice(1).startsWith(typedRest.slice(1)) ||
    rest.slice(1).startsWith(typedRest) ||
    rest.startsWith(typedRest.slice(1)) ||
    rest.startsWith(typedRest.charAt(1) + typedRest.charAt(0) + typedRest.slice(2))
  );
}

const toSpelling = (words: string[]) => ({
  folded: words.join(''),
  sound: bySound(words),
  laterWords: words.slice(1).map((_, place) => words.slice(place + 1).join('')),
});
type Spelling = ReturnType<typeof toSpelling>;

const isTypo = (name: Spelling, typed: Spelling) =>
  typed.folded.length >= shortestWithTypo && startsWithOneTypo(name.folded, typed.folded);

/** From the surest kind of match to the loosest. */
const matchers: ((name: Spelling, typed: Spelling) => boolean)[] = [
  (name, typed) => name.folded === typed.folded,
  (name, typed) => name.sound === typed.sound,
  (name, typed) => name.folded.startsWith(typed.folded),
  (name, typed) => name.laterWords.some((tail) => tail.startsWith(typed.folded)),
  (name, typed) => name.sound.startsWith(typed.sound),
  (name, typed) => isTypo(name, typed) && Math.abs(name.folded.length - typed.folded.length) < 2,
  // "Mashu" for KwaMashu.
  (name, typed) => typed.folded.length >= shortestWithTypo && name.folded.includes(typed.folded),
  isTypo,
];
const firstGuess = 5;

/** Gives a search over the places. Equally good matches keep the order of the list. */
export function indexPlaces(places: readonly Place[]) {
  const entries = places.map((place) => ({
    place,
    spellings: [place.name, ...place.otherNames].map((name) => toSpelling(wordsOf(name))),
  }));

  function matching(words: string[]) {
    const typed = toSpelling(words);
    const ranked = entries
      .map(({ place, spellings }) => ({
        place,
        rank: matchers.findIndex((matches) => spellings.some((name) => matches(name, typed))),
      }))
      .filter(({ rank }) => rank >= 0)
      .sort((a, b) => a.rank - b.rank);
    // Once she has typed a whole name, guesses at what else she meant only get in the way.
    const isWholeName = (ranked[0]?.rank ?? Infinity) <= 1;
    return ranked.filter(({ rank }) => !isWholeName || rank < firstGuess).map(({ place }) => place);
  }

  /** Words after the name, as in "Morningside, Durban" or "Tembisa ext 5", only sort the results. */
  return function search(typed: string, limit = 8) {
    const words = wordsOf(typed.slice(0, longestQuery));
    for (let taken = words.length; taken > 0; taken -= 1) {
      const found = matching(words.slice(0, taken));
      if (found.length === 0) continue;
      const rest = words.slice(taken).join('');
      const isElsewhere = (place: Place) => Number(!foldName(place.municipality).includes(rest));
      return found.sort((a, b) => isElsewhere(a) - isElsewhere(b)).slice(0, limit);
    }
    return [];
  };
}

export type PlaceSearch = ReturnType<typeof indexPlaces>;
