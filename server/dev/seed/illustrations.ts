import sharp from 'sharp';
import { drawIcon } from '../../src/drafting/artwork.js';

/** A two-tone picture of an icon, which stands in for a demo brand's logo or item photo. */
export function drawIllustration(iconPath: string, hue: number): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400">
    <rect width="400" height="400" fill="hsl(${hue}, 72%, 46%)"/>
    <polygon points="290,0 400,0 400,400 110,400" fill="hsl(${hue}, 72%, 36%)"/>
    <g transform="translate(210 210) rotate(-6)">${drawIcon(iconPath, 240, `hsl(${hue}, 70%, 18%)`)}</g>
    <g transform="translate(200 200) rotate(-6)">${drawIcon(iconPath, 240, 'white')}</g>
  </svg>`;
  return sharp(Buffer.from(svg)).png({ compressionLevel: 1 }).toBuffer();
}
