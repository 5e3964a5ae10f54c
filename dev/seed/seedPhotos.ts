import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const ILLUSTRATION_DIRECTORY = fileURLToPath(new URL('../../assets/illustrations', import.meta.url));
const BACKDROP_COLORS = [
  ['#FFF0DF', '#FFCF9F'],
  ['#FFEDEA', '#FFC2BC'],
  ['#FFF8DC', '#FBDD8C'],
  ['#F0F8E6', '#C6E4A8'],
  ['#FDEEF4', '#F6C3D8'],
];

export function renderCover(illustrationName: string, colorIndex = 0): Promise<Buffer> {
  const [centreColor, edgeColor] = BACKDROP_COLORS[colorIndex % BACKDROP_COLORS.length]!;
  const backdrop = `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="480">
    <radialGradient id="glow" r="0.75"><stop stop-color="${centreColor}"/><stop offset="1" stop-color="${edgeColor}"/></radialGradient>
    <rect width="640" height="480" fill="url(#glow)"/>
  </svg>`;
  return sharp(Buffer.from(backdrop))
    .composite([{ input: path.join(ILLUSTRATION_DIRECTORY, `${illustrationName}.webp`) }])
    .jpeg({ quality: 92 })
    .toBuffer();
}

/** Undefined when there is no directory or no such photo in it. */
export async function readSeedPhoto(
  photoDirectory: string | undefined,
  photoName: string,
): Promise<Buffer | undefined> {
  const photoPath = photoDirectory && path.join(photoDirectory, `${photoName}.jpg`);
  return photoPath && existsSync(photoPath) ? readFile(photoPath) : undefined;
}
