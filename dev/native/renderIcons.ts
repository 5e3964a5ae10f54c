// Writes the app icon and the launch screen images into assets/icon, android/ and ios/.
import { writeFile } from 'node:fs/promises';
import { mdiPotSteam } from '@mdi/js';
import sharp, { type Sharp } from 'sharp';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_IMAGES = 'ios/Porchplate/Images.xcassets';

const HEADER_GRADIENTS = { light: ['#CC4A08', '#D3216F'], dark: ['#8F3305', '#8E164B'] } as const;
const LEGACY_ICON_SIZES_PX = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };
const LAUNCH_GLYPH_SIZE_PT = 120;

// The glyph's path fills a 24-unit square. Canvases are measured in the same unit.
const GLYPH_SIZE = 24;
const ICON_CANVAS_SIZE = 33;
// A launcher shows only the middle two thirds of an adaptive icon, often as a circle.
const ADAPTIVE_CANVAS_SIZE = 54;

function createSvg(canvasSize: number, ...elements: string[]): string {
  const origin = (GLYPH_SIZE - canvasSize) / 2;
  const viewBox = `${origin} ${origin} ${canvasSize} ${canvasSize}`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="${viewBox}">${elements.join('')}</svg>\n`;
}

function createBackground([startColor, endColor]: readonly [string, string], cornerRadius = 0): string {
  const origin = (GLYPH_SIZE - ICON_CANVAS_SIZE) / 2;
  return (
    `<linearGradient id="gradient" x2="1" y2="1"><stop stop-color="${startColor}"/><stop offset="1" stop-color="${endColor}"/></linearGradient>` +
    `<rect x="${origin}" y="${origin}" width="100%" height="100%" rx="${cornerRadius}" fill="url(#gradient)"/>`
  );
}

function createAdaptiveForeground(): string {
  const offset = (ADAPTIVE_CANVAS_SIZE - GLYPH_SIZE) / 2;
  return `<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="${ADAPTIVE_CANVAS_SIZE}"
    android:viewportHeight="${ADAPTIVE_CANVAS_SIZE}">
    <group android:translateX="${offset}" android:translateY="${offset}">
        <path android:fillColor="#FFFFFF" android:pathData="${mdiPotSteam}" />
    </group>
</vector>
`;
}

function rasterizeSvg(svg: string, sizePx: number): Sharp {
  return sharp(Buffer.from(svg)).resize(sizePx);
}

const glyph = `<path d="${mdiPotSteam}" fill="#FFFFFF"/>`;
const roundedIcon = createSvg(ICON_CANVAS_SIZE, createBackground(HEADER_GRADIENTS.light, 7), glyph);

await writeFile('assets/icon/icon.svg', roundedIcon);
await writeFile(`${ANDROID_RESOURCES}/drawable/ic_launcher_foreground.xml`, createAdaptiveForeground());

for (const [density, sizePx] of Object.entries(LEGACY_ICON_SIZES_PX)) {
  await rasterizeSvg(roundedIcon, sizePx).toFile(`${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`);
}

for (const [appearance, gradient] of Object.entries(HEADER_GRADIENTS)) {
  const background = createBackground(gradient);
  // The App Store rejects an icon with an alpha channel.
  await rasterizeSvg(createSvg(ICON_CANVAS_SIZE, background, glyph), 1024)
    .removeAlpha()
    .toFile(`${IOS_IMAGES}/AppIcon.appiconset/${appearance}.png`);
  await rasterizeSvg(createSvg(ICON_CANVAS_SIZE, background), 256).toFile(
    `${IOS_IMAGES}/LaunchBackground.imageset/${appearance}.png`,
  );
}

for (const scale of [2, 3]) {
  await rasterizeSvg(createSvg(GLYPH_SIZE, glyph), LAUNCH_GLYPH_SIZE_PT * scale).toFile(
    `${IOS_IMAGES}/LaunchGlyph.imageset/glyph@${scale}x.png`,
  );
}
