// Redraws assets/icon.png: npx tsx mobile/scripts/draw-app-icon.mts
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { palette } from '../constants/tokens';

// A house with a tick, inside the central 61% that Android's icon masks keep.
const drawing = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 108 108" width="1024" height="1024">
  <rect width="108" height="108" fill="${palette.accent}"/>
  <g stroke-linejoin="round" stroke-linecap="round" stroke-width="6">
    <path d="M54 30 77 50H72V74H36V50H31Z" fill="${palette.page}" stroke="${palette.page}"/>
    <path d="m45 57 7 7 12-14" fill="none" stroke="${palette.ink}"/>
  </g>
</svg>`;

await sharp(Buffer.from(drawing))
  .removeAlpha()
  .png({ palette: true })
  .toFile(fileURLToPath(new URL('../assets/icon.png', import.meta.url)));
