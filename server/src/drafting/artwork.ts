import sharp from 'sharp';
import type { Category } from '../http/schemas.js';
import { shuffleItems, type RandomSource } from '../random.js';
import { CATEGORY_MOTIFS } from './category-motifs.js';

// The picture is a square of 3 × 3 tiles. The feed crops it around the centre, which holds the subject. For the
// puzzle, the rays point at the centre and every outer tile holds something different, so no two look alike.
const SIDE_PIXELS = 960;
const CENTER = SIDE_PIXELS / 2;
const RAY_COUNT = 14;
const OUTER_TILE_CENTERS = [
  [165, 165],
  [795, 795],
  [795, 165],
  [165, 795],
  [480, 130],
  [480, 835],
  [125, 480],
  [835, 480],
] as const;

interface ArtworkSource {
  category: Category;
  /** Null uses the hue of the category. */
  hue: number | null;
  /** Null draws an icon of the category. */
  subjectPhotoPath: string | null;
  /** Up to four fill the corners. */
  otherPhotoPaths: string[];
}

function formatColor(hue: number, saturation: number, lightness: number): string {
  return `hsl(${(hue + 360) % 360}, ${saturation}%, ${lightness}%)`;
}

/** Draws an icon of the 24 × 24 grid, centred on the origin. */
export function drawIcon(iconPath: string, size: number, fill: string): string {
  return `<path d="${iconPath}" fill="${fill}" transform="scale(${size / 24}) translate(-12 -12)"/>`;
}

function transformElement(element: string, x: number, y: number, degrees: number): string {
  return `<g transform="translate(${x} ${y}) rotate(${degrees})">${element}</g>`;
}

/** The design's parallelogram, centred on the origin. */
function formatSlantedPoints(size: number): string {
  const [half, slant] = [size / 2, size / 14];
  return `${slant - half},${-half} ${half + slant},${-half} ${half - slant},${half} ${-half - slant},${half}`;
}

function drawPanel(size: number, fill: string, shadowFill: string): string {
  const points = formatSlantedPoints(size);
  return `<polygon points="${points}" fill="${shadowFill}" transform="translate(${size / 18} ${size / 18})"/>
    <polygon points="${points}" fill="${fill}"/>`;
}

async function drawPhoto(photoPath: string, size: number, shadowFill: string): Promise<string> {
  const width = Math.round(size * 1.16);
  const bytes = await sharp(photoPath)
    .resize(width, size)
    .flatten({ background: 'white' })
    .jpeg({ quality: 90 })
    .toBuffer();
  return `${drawPanel(size + 24, 'white', shadowFill)}
    <clipPath id="clip-${size}"><polygon points="${formatSlantedPoints(size)}"/></clipPath>
    <image href="data:image/jpeg;base64,${bytes.toString('base64')}" x="${-width / 2}" y="${-size / 2}"
      width="${width}" height="${size}" clip-path="url(#clip-${size})"/>`;
}

function drawBackground(hue: number, hueShift: number, rayOffsetDegrees: number): string {
  const rays = Array.from({ length: RAY_COUNT }, (_, index) =>
    transformElement(
      '<polygon points="0,0 900,-100 900,100" fill="white" opacity="0.13"/>',
      CENTER,
      CENTER,
      rayOffsetDegrees + (360 * index) / RAY_COUNT,
    ),
  );
  return `<linearGradient id="sky" x2="1" y2="1">
      <stop stop-color="${formatColor(hue + hueShift, 88, 54)}"/>
      <stop offset="0.5" stop-color="${formatColor(hue, 80, 40)}"/>
      <stop offset="1" stop-color="${formatColor(hue - hueShift, 75, 22)}"/>
    </linearGradient>
    <rect width="${SIDE_PIXELS}" height="${SIDE_PIXELS}" fill="url(#sky)"/>${rays.join('')}
    <circle cx="${CENTER}" cy="${CENTER}" r="265" fill="${formatColor(hue, 70, 16)}" opacity="0.35"/>`;
}

/** Returns a PNG without text, so it suits every language. Each call varies the arrangement. */
export async function composeArtwork(source: ArtworkSource, random: RandomSource): Promise<Buffer> {
  const motif = CATEGORY_MOTIFS[source.category];
  const hue = source.hue ?? motif.hue;
  const shadowFill = formatColor(hue, 70, 12);
  const { subjectPhotoPath } = source;
  const cornerPhotoPaths = source.otherPhotoPaths.slice(0, 4);
  const [subjectIconPath = ''] = motif.iconPaths;
  const otherIconPaths = shuffleItems(random, motif.iconPaths.slice(1));

  const subject = subjectPhotoPath
    ? await drawPhoto(subjectPhotoPath, 380, shadowFill)
    : transformElement(drawIcon(subjectIconPath, 400, shadowFill), 16, 16, 0) +
      drawIcon(subjectIconPath, 400, 'white');
  const outerElements = await Promise.all(
    OUTER_TILE_CENTERS.map(async ([x, y], index) => {
      const photoPath = cornerPhotoPaths[index];
      const iconPath = otherIconPaths[index % otherIconPaths.length] ?? '';
      const accentFill = formatColor(hue + 11 * index - 35, 95, index % 2 === 0 ? 70 : 85);
      const panelSize = index < 4 ? 170 : 110;
      const element = photoPath
        ? await drawPhoto(photoPath, panelSize, shadowFill)
        : drawPanel(panelSize, accentFill, shadowFill) + drawIcon(iconPath, panelSize * 0.7, shadowFill);
      return transformElement(element, x, y, random.nextInteger(25) - 12);
    }),
  );

  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIDE_PIXELS}" height="${SIDE_PIXELS}">
    ${drawBackground(hue, random.nextInteger(2) === 0 ? 18 : -18, random.nextInteger(360))}
    ${outerElements.join('')}${transformElement(subject, CENTER, CENTER, random.nextInteger(15) - 7)}
  </svg>`;
  return sharp(Buffer.from(svg)).png({ compressionLevel: 1 }).toBuffer();
}
