import { join } from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { ROOT } from '../shell';
import { CLOTHS } from './cloths';
import { SCENES, SEALS } from './scenes';
import type { Drawing } from './shapes';
import { TILES } from './tiles';

export const FOLDER = join(ROOT, 'mobile/assets/drawings');

export const DRAWINGS = Object.entries({ ...TILES, ...SCENES, ...SEALS, ...CLOTHS });

export function pictureOf({ width, height, pixelsPerUnit, parts }: Drawing): Sharp {
  const size = `width="${width * pixelsPerUnit}" height="${height * pixelsPerUnit}"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${size} viewBox="0 0 ${width} ${height}">${parts.join('')}</svg>`;
  return sharp(Buffer.from(svg));
}
