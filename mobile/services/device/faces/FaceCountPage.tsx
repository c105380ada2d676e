'use dom';

import type { DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent } from 'react';
import { countFaces } from '~/assets/generated/face-counter';

type FaceCountPageProps = {
  dataUrl: string;
  /** Null when the detector failed. */
  onCount: (faces: number | null) => Promise<void>;
  dom?: DOMProps;
};

/** Hermes has no WebAssembly, so on a phone the count runs in this page, in an unseen WebView. */
export default function FaceCountPage({ dataUrl, onCount }: FaceCountPageProps) {
  const report = useEffectEvent(onCount);
  useEffect(() => {
    void countFaces(dataUrl)
      .catch(() => null)
      .then((faces) => report(faces));
  }, [dataUrl]);
  return null;
}
