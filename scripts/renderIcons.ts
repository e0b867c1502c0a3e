import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import { BRAND_MARK_SVG } from '@/theme/brandMark';
import { lightColors } from '@/theme/colors';

const OUTPUT_DIRECTORY = 'assets/images';

interface IconImage {
  fileName: string;
  sizePx: number;
  /** The mark's diameter as a percentage of the image's side. */
  markPercentage: number;
  background?: string;
}

const ICON_IMAGES: IconImage[] = [
  { fileName: 'icon.png', sizePx: 1024, markPercentage: 78, background: lightColors.header },
  // Android's launcher masks guarantee only the central 61% of the foreground layer.
  { fileName: 'adaptive-icon.png', sizePx: 1024, markPercentage: 54 },
  { fileName: 'splash-icon.png', sizePx: 1024, markPercentage: 100 },
  { fileName: 'favicon.png', sizePx: 96, markPercentage: 100 },
];

function renderIcon({ sizePx, markPercentage, background }: IconImage): Buffer {
  const margin = (100 - markPercentage) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    <g transform="translate(${margin} ${margin}) scale(${markPercentage / 100})">${BRAND_MARK_SVG}</g>
  </svg>`;
  return new Resvg(svg, { background, fitTo: { mode: 'width', value: sizePx } }).render().asPng();
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const image of ICON_IMAGES) {
  writeFileSync(join(OUTPUT_DIRECTORY, image.fileName), renderIcon(image));
}
