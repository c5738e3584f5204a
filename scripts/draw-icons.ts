// Draws the app's icons into frontend/assets: the brand disc with a car that carries two.
import { mkdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { BRAND_GRADIENT, ON_BRAND } from '../frontend/src/styles/tokens.ts';

const ASSETS = new URL('../frontend/assets/', import.meta.url);

// All in a square of 100. In the mask, black is cut out of white.
const DEFINITIONS = `
  <linearGradient id="brand" x2="1" y2="1">
    ${BRAND_GRADIENT.map((colour, index) => `<stop offset="${index / 2}" stop-color="${colour}"/>`).join('')}
  </linearGradient>
  <mask id="car">
    <path fill="#fff" d="M30 12H70Q79 12 82 21L90 45Q98 48 98 57V83Q98 88 93 88H83Q78 88 78 83V78H22V83Q22 88 17 88H7Q2 88 2 83V57Q2 48 10 45L18 21Q21 12 30 12Z"/>
    <path d="M31 20H69Q73 20 74.5 24L81 45H19L25.5 24Q27 20 31 20Z"/>
    <g fill="#fff">
      <circle cx="38" cy="31" r="5.5"/><ellipse cx="38" cy="47" rx="10" ry="9"/>
      <circle cx="62" cy="31" r="5.5"/><ellipse cx="62" cy="47" rx="10" ry="9"/>
    </g>
    <circle cx="19" cy="61" r="6.5"/><circle cx="81" cy="61" r="6.5"/>
    <path d="M38 61Q50 70 62 61" fill="none" stroke="#000" stroke-width="4.5" stroke-linecap="round"/>
  </mask>`;

const SQUARE = '<rect width="100" height="100" fill="url(#brand)"/>';
const DISC = '<circle cx="50" cy="50" r="50" fill="url(#brand)"/>';

function car(share: number): string {
  const margin = 50 * (1 - share);
  return `<rect width="100" height="100" fill="${ON_BRAND}" mask="url(#car)"
    transform="translate(${margin} ${margin}) scale(${share})"/>`;
}

const ICONS: Record<string, [pixels: number, drawing: string]> = {
  icon: [1024, SQUARE + car(0.62)],
  // Android crops an adaptive icon to as little as its middle 61%.
  'icon-glyph': [432, car(0.44)],
  'icon-background': [432, SQUARE],
  'notification-icon': [96, car(0.92)],
  favicon: [96, DISC + car(0.62)],
};

await mkdir(ASSETS, { recursive: true });
for (const [name, [pixels, drawing]] of Object.entries(ICONS)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100"
    width="${pixels}" height="${pixels}"><defs>${DEFINITIONS}</defs>${drawing}</svg>`;
  await sharp(Buffer.from(svg))
    .png({ compressionLevel: 9 })
    .toFile(fileURLToPath(new URL(`${name}.png`, ASSETS)));
}
