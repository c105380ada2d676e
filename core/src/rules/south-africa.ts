import type { Point } from './distance';

type Outline = readonly (readonly [lat: number, lng: number])[];

// Model-written and drawn wide of the border, so that no border town is ever refused.
// prettier-ignore
const country: Outline = [
  [-28.6, 16.2], [-27.9, 16.7], [-27.9, 17.4], [-28.6, 18.2], [-28.2, 19.8], [-24.6, 19.8],
  [-24.6, 20.4], [-25.9, 21.0], [-26.6, 20.9], [-26.6, 21.7], [-25.1, 22.8], [-25.1, 23.7],
  [-25.55, 24.7], [-25.45, 25.45], [-24.7, 25.85], [-24.6, 26.1], [-23.5, 26.8], [-22.4, 28.2],
  [-22.0, 29.3], [-22.2, 31.4], [-24.0, 32.1], [-26.7, 32.2], [-26.7, 33.1], [-28.7, 32.7],
  [-31.3, 30.3], [-33.5, 27.8], [-34.3, 25.8], [-35.1, 20.0], [-34.5, 18.2], [-32.8, 17.6],
  [-31.7, 17.9],
];

// prettier-ignore
const lesotho: Outline = [
  [-29.6, 27.25], [-29.0, 27.9], [-28.75, 28.6], [-29.3, 29.25], [-29.9, 28.9], [-30.05, 28.2],
  [-30.45, 27.95], [-30.2, 27.55],
];

// prettier-ignore
const eswatini: Outline = [
  [-25.9, 31.35], [-26.1, 31.9], [-27.2, 31.85], [-27.1, 31.3], [-26.7, 30.98], [-26.35, 30.98],
];

function encloses(outline: Outline, { lat, lng }: Point) {
  const edgesToTheEast = outline.filter(([fromLat, fromLng], corner) => {
    const [toLat, toLng] = outline[corner + 1] ?? outline[0] ?? [fromLat, fromLng];
    if (fromLat > lat === toLat > lat) return false;
    return lng < fromLng + ((lat - fromLat) / (toLat - fromLat)) * (toLng - fromLng);
  });
  return edgesToTheEast.length % 2 === 1;
}

export const isInSouthAfrica = (point: Point) =>
  encloses(country, point) && !encloses(lesotho, point) && !encloses(eswatini, point);
