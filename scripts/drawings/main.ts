// Saves each drawing as a small PNG. A phone shows one without the code or the work of drawing SVG.
import { mkdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { DRAWINGS, FOLDER, pictureOf } from './pictures';

rmSync(FOLDER, { recursive: true, force: true });
mkdirSync(FOLDER);
for (const [name, drawing] of DRAWINGS) {
  await pictureOf(drawing)
    .png({ palette: true, quality: 40, dither: 0 })
    .toFile(join(FOLDER, `${name}.png`));
}
