import checkAddress from '../scripts/check-address';
import { mergePlaces } from '../scripts/places/merge-places';
import { readPlaces } from '../scripts/places/read-places';
import { loadPlaceSearch } from '~/services/device/place-list';

describe('a bundle', () => {
  const bundle = (changes) => () =>
    checkAddress({ dev: false, platform: 'android', argv: ['export:embed'], ...changes });

  test.each([
    { address: undefined },
    { address: 'https://' },
    { address: 'jobs.example', platform: 'ios' },
    { address: 'http://jobs.example', argv: ['export'] },
  ])('is refused with %j', (changes) => {
    expect(bundle(changes)).toThrow(/EXPO_PUBLIC_API_URL must be an https address/);
  });

  test.each([
    { address: 'https://jobs.example:8443/' },
    { address: undefined, argv: ['export'] },
    { address: 'http://192.168.1.20', dev: true },
    { address: 'http://localhost', platform: 'web' },
  ])('is made with %j', (changes) => {
    expect(bundle(changes)).not.toThrow();
  });
});

test.each([
  ['Morningside', 'Morningside, Johannesburg'],
  ['Morningside', 'Morningside, Durban'],
  ['Verulam', 'Verulam (Lotusville), Durban'],
  ['Strand', 'Strand (Rusthof), Cape Town'],
  ['Durban North', 'Durban North (Broadway), Durban'],
])('in the bundled places, "%s" offers %s', async (typed, offered) => {
  const search = await loadPlaceSearch();
  const firstRows = search(typed, 3).map(({ name, municipality }) => `${name}, ${municipality}`);
  expect(firstRows).toContainEqual(expect.stringContaining(offered));
});

describe("an operator's list of places", () => {
  const header = 'name,municipality,lat,lng,alt_names\n';

  test.each([
    `${header}Thembisa,Ekurhuleni,-25.996,28.227,Tembisa`,
    '\ufeffOur places\r\n\r\nName;Municipality;Latitude;Longitude;Alt names\r\nThembisa;Ekurhuleni;-25,996;28,227;Tembisa|\r\n;;;;',
    'lng\tlat\tname\tmunicipality\talt_names\n28.227\t\u221225.996\t Ｔhembisa \tEkurhuleni\tTembisa',
  ])('reads the same from %j', (text) => {
    expect(readPlaces(text)).toMatchObject([
      { name: 'Thembisa', lat: -25.996, lng: 28.227, otherNames: ['Tembisa'] },
    ]);
  });

  test.each([
    ['A,B,n/a,28.2,', 'Line 2: lat "n/a"'],
    ['A,B,25.9,28.2,', 'Line 2: 25.9, 28.2 is outside South Africa'],
    ['A,B,-25,9,28,2,', 'Line 2: It has more cells'],
    ['A,B,-25.9,28.2,Тембиса', 'Line 2: alt_names "Тембиса"'],
    ['A,B,-25.9,28.2,\nA,B,-27,28.2,', 'A, B is listed twice'],
  ])('stops at %j and names the cause', (rows, cause) => {
    expect(() => mergePlaces(readPlaces(header + rows))).toThrow(cause);
  });
});
