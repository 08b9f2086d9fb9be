// The few SVG shapes that every drawing is made of.
import { PAINTS } from '../../mobile/src/theme/paints';

export type Svg = string;

export interface Drawing {
  /** In the drawing's own units. */
  width: number;
  height: number;
  pixelsPerUnit: number;
  parts: Svg[];
}

export const shape = (outline: string, fill: string): Svg =>
  `<path d="${outline}" fill="${fill}"/>`;

export const line = (course: string, stroke: string, width: number, dashes = 'none'): Svg =>
  `<path d="${course}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-dasharray="${dashes}" stroke-linecap="round" stroke-linejoin="round"/>`;

/** A row of stitches along a course. */
export const dotted = (course: string, stroke: string, width: number, apart = 2 * width): Svg =>
  line(course, stroke, width, `0.01 ${apart}`);

/** A shape with its corners rounded off. */
export const soft = (outline: string, fill: string, radius = 1): Svg =>
  shape(outline, fill) + line(outline, fill, 2 * radius);

export const disc = (x: number, y: number, radius: number, fill: string): Svg =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;

export const ring = (x: number, y: number, radius: number, stroke: string, width: number): Svg =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="none" stroke="${stroke}" stroke-width="${width}"/>`;

export const oval = (x: number, y: number, across: number, down: number, fill: string): Svg =>
  `<ellipse cx="${x}" cy="${y}" rx="${across}" ry="${down}" fill="${fill}"/>`;

type Frame = [x: number, y: number, width: number, height: number];

export const box = ([x, y, width, height]: Frame, fill: string, radius = 0): Svg =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;

export const moved = (transform: string, ...parts: Svg[]): Svg =>
  `<g transform="${transform}">${parts.join('')}</g>`;

export const repeated = (count: number, part: (index: number) => Svg): Svg =>
  Array.from({ length: count }, (_, index) => part(index)).join('');

/** Copies of a part, turned evenly about the origin. */
export const around = (count: number, part: Svg): Svg =>
  repeated(count, (index) => moved(`rotate(${(360 * index) / count})`, part));

export const coin = (x: number, y: number, radius: number, turn = 0): Svg =>
  moved(
    `translate(${x} ${y}) scale(${radius / 10}) rotate(${turn})`,
    disc(0, 0, 10, PAINTS.gold),
    disc(0, 0, 8, PAINTS.straw),
    line('M-3 4.2v-8.4l6 8.4v-8.4', PAINTS.indigo, 1.6),
    line('M-5.2 -1.1h10.4M-5.2 1.3h10.4', PAINTS.indigo, 0.9),
  );

export const sparkle = (x: number, y: number, radius: number, fill = PAINTS.gold): Svg =>
  moved(
    `translate(${x} ${y}) scale(${radius})`,
    shape('M0-1Q.18-.18 1 0 .18.18 0 1-.18.18-1 0-.18-.18 0-1', fill),
  );
