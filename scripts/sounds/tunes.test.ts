import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { FOLDER, TUNES, wavOf } from './tunes';

test('the saved sounds are those that `npm run sounds` makes', () => {
  expect(readdirSync(FOLDER).sort()).toEqual(
    Object.keys(TUNES)
      .map((name) => `${name}.wav`)
      .sort(),
  );
  for (const [name, tune] of Object.entries(TUNES)) {
    expect(readFileSync(join(FOLDER, `${name}.wav`)).equals(wavOf(tune)), name).toBe(true);
  }
});
