// Saves each of the app's sounds as a small WAV file.
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { FOLDER, TUNES, wavOf } from './tunes';

rmSync(FOLDER, { recursive: true, force: true });
mkdirSync(FOLDER);
for (const [name, tune] of Object.entries(TUNES)) {
  writeFileSync(join(FOLDER, `${name}.wav`), wavOf(tune));
}
