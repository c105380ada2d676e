import fc from 'fast-check';
import { expect, test } from 'vitest';
import { indexPlaces } from '../src/rules/place-search';

const place = (name, municipality, ...otherNames) => ({
  name,
  municipality,
  otherNames,
  lat: -26,
  lng: 28,
});
const search = indexPlaces([
  place('Morningside', 'Johannesburg'),
  place('Morningside', 'Durban (eThekwini)'),
  place('Thembisa', 'Ekurhuleni'),
  place('Thembisile', 'West Rand'),
  place('Khayelitsha', 'Cape Town'),
  place('KwaMashu', 'Durban (eThekwini)'),
  place('Mitchells Plain', 'Cape Town'),
  place('Daniëlskuil', 'Siyanda'),
  place('Mount Frere', 'Alfred Nzo'),
  place('Gqeberha', 'Nelson Mandela Bay', 'Port Elizabeth'),
]);
const names = (typed) => search(typed).map(({ name }) => name);

test.each([
  ['tembisa', 'Thembisa'],
  [' THEMBISA ', 'Thembisa'],
  ['Tembisa ext 5', 'Thembisa'],
  ['kwa-mashu', 'KwaMashu'],
  ['mashu', 'KwaMashu'],
  ['Mitchell’s  plain', 'Mitchells Plain'],
  ['danielskuil', 'Daniëlskuil'],
  ['Mt Frere', 'Mount Frere'],
  ['port eliz', 'Gqeberha'],
])('"%s" finds only %s', (typed, name) => {
  expect(names(typed)).toEqual([name]);
});

test('a shared name offers each place, and a city after it puts that one first', () => {
  const cities = (typed) => search(typed).map(({ municipality }) => municipality);
  expect(cities('Morningside')).toEqual(['Johannesburg', 'Durban (eThekwini)']);
  expect(cities('morningside, durban')).toEqual(['Durban (eThekwini)', 'Johannesburg']);
});

test('any one wrong, missing, extra or swapped letter still finds the place', () => {
  const name = 'khayelitsha';
  const letter = fc.constantFrom(...'abcdefghijklmnopqrstuvwxyz');
  fc.assert(
    fc.property(fc.nat(name.length - 2), letter, (at, other) => {
      const [before, after] = [name.slice(0, at), name.slice(at + 2)];
      const [a, b] = [name[at], name[at + 1]];
      for (const middle of [other + b, b, a + other + b, b + a]) {
        expect(names(before + middle + after)).toEqual(['Khayelitsha']);
      }
    }),
    { seed: 1 }
  );
});

test.each(['', ' ,.', 'Xanadu', 'constructor', 'Khoyelutsha'])('"%s" finds nothing', (typed) => {
  expect(names(typed)).toEqual([]);
});
