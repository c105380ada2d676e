// What scripts/bundle-face-counter.ts reads and writes.
declare module '~/assets/generated/face-counter' {
  export const countFaces: typeof import('~/services/device/faces/blazeface').countFaces;
}

declare module 'face-model/blazeface.json' {
  const graph: import('@tensorflow/tfjs-core').io.ModelJSON;
  export default graph;
}

declare module 'face-model/blazeface.bin' {
  const weights: Uint8Array<ArrayBuffer>;
  export default weights;
}

declare module 'face-engine/tfjs-backend-wasm.wasm' {
  const engine: Uint8Array<ArrayBuffer>;
  export default engine;
}
