import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { DRAWINGS, FOLDER, pictureOf } from './pictures';

const pixelsOf = (picture) => picture.flatten({ background: 'grey' }).raw().toBuffer();

/** Saving keeps few colours, which moves an edge's shade by less than this. */
const SHADE = 48;

test('the saved pictures are those that `npm run drawings` makes', async () => {
  expect(readdirSync(FOLDER).sort()).toEqual(DRAWINGS.map(([name]) => `${name}.png`).sort());
  for (const [name, drawing] of DRAWINGS) {
    const saved = await pixelsOf(sharp(join(FOLDER, `${name}.png`)));
    const drawn = await pixelsOf(pictureOf(drawing));
    const changed = drawn.filter((shade, at) => Math.abs(shade - saved[at]) > SHADE);
    expect(saved.length, name).toBe(drawn.length);
    expect(changed.length / drawn.length, name).toBeLessThan(0.001);
  }
});
