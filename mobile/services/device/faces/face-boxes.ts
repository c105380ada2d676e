/** BlazeFace looks at a square of this many pixels. */
export const inputSide = 256;

const leastScore = 0.7;
/** Two boxes that share more than this of their joint area are one face. */
const sameFaceOverlap = 0.1;

/** The model guesses at fixed anchors on two grids: a fine one, and a coarse one for near faces. */
const grids = [
  { cellsAcross: 16, anchorsPerCell: 2 },
  { cellsAcross: 8, anchorsPerCell: 6 },
];
/** Centre and size, then six landmarks that a count does not need. */
const numbersPerBox = 16;

type FaceBox = { score: number; x: number; y: number; width: number; height: number };

/** Every confident guess in the model's four outputs, which are told apart by their lengths. */
export function findFaces(outputs: ArrayLike<number>[]): FaceBox[] {
  function outputOf(length: number) {
    const output = outputs.find((candidate) => candidate.length === length);
    if (!output) throw new Error(`The model gave no output of ${length} numbers.`);
    return Array.from(output);
  }

  return grids.flatMap(({ cellsAcross, anchorsPerCell }) => {
    const anchors = cellsAcross ** 2 * anchorsPerCell;
    const boxes = outputOf(anchors * numbersPerBox);
    const cellSide = inputSide / cellsAcross;
    return outputOf(anchors).flatMap((logit, anchor) => {
      const score = 1 / (1 + Math.exp(-logit));
      if (!(score >= leastScore)) return [];
      const cell = Math.floor(anchor / anchorsPerCell);
      const [dx = 0, dy = 0, width = 0, height = 0] = boxes.slice(anchor * numbersPerBox);
      const x = ((cell % cellsAcross) + 0.5) * cellSide + dx;
      const y = (Math.floor(cell / cellsAcross) + 0.5) * cellSide + dy;
      return { score, x, y, width, height };
    });
  });
}

function sharedLength(centreA: number, sizeA: number, centreB: number, sizeB: number) {
  const reach = (sizeA + sizeB) / 2 - Math.abs(centreA - centreB);
  return Math.max(0, Math.min(reach, sizeA, sizeB));
}

function overlap(a: FaceBox, b: FaceBox) {
  const shared =
    sharedLength(a.x, a.width, b.x, b.width) * sharedLength(a.y, a.height, b.y, b.height);
  return shared / (a.width * a.height + b.width * b.height - shared);
}

/** Several anchors see each face. The surest box of each cluster stands for it. */
export function countDistinct(boxes: FaceBox[]) {
  const faces: FaceBox[] = [];
  for (const box of [...boxes].sort((a, b) => b.score - a.score)) {
    if (faces.every((face) => overlap(face, box) < sameFaceOverlap)) faces.push(box);
  }
  return faces.length;
}
