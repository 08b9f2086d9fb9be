// Hermes's compiler refuses syntax that V8 would run. It has no build for Linux on Arm.
import { execFile } from 'node:child_process';
import { statSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { ROOT } from '../../scripts/shell';
import { bundlePath, PLATFORMS } from './bundles';

const MAX_BYTES = 3_800_000;
const compiler = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
  linux: process.arch === 'x64' && 'linux64-bin/hermesc',
}[process.platform];

test.runIf(compiler).concurrent.each(PLATFORMS)(
  'the %s bundle compiles, with Gradle’s options, to under 3.8 MB of bytecode',
  async (platform) => {
    const [source, bytecode] = [bundlePath(platform), `${bundlePath(platform)}.hbc`];
    const options = ['-w', '-emit-binary', '-O', '-output-source-map', '-out', bytecode, source];
    await promisify(execFile)(
      join(ROOT, 'node_modules/hermes-compiler/hermesc', compiler),
      options,
    );
    expect(statSync(bytecode).size).toBeLessThan(MAX_BYTES);
  },
  600_000,
);
