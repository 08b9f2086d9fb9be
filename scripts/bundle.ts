import { cpSync, readFileSync, rmSync } from 'node:fs';
import { join, relative } from 'node:path';
import { build, type Plugin } from 'esbuild';
import { globSync } from 'tinyglobby';
import manifest from '../package.json' with { type: 'json' };
import { ROOT } from './shell';

/** Gives each of our modules the address it would have if its folder were copied into dist. */
const keepModuleAddresses: Plugin = {
  name: 'keep-module-addresses',
  setup(bundler) {
    bundler.onLoad({ filter: /\.ts$/ }, ({ path }) => {
      const address = JSON.stringify(relative(ROOT, path).replaceAll('\\', '/'));
      const contents = readFileSync(path, 'utf8').replaceAll(
        'import.meta.url',
        `new URL(${address}, import.meta.url).href`,
      );
      return { contents, loader: 'ts' };
    });
  },
};

/** Makes dist/money-transfer.js, with every `assets` folder beside it. */
export async function bundleCommand(workspaces: string[]): Promise<void> {
  await build({
    absWorkingDir: ROOT,
    entryPoints: { 'money-transfer': 'cli/src/main.ts' },
    outdir: 'dist',
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    // These hold WebAssembly and native code, so npm installs them beside the bundle.
    external: Object.keys(manifest.dependencies),
    // The CommonJS packages in the bundle still call require for Node's own modules.
    banner: {
      js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);",
    },
    plugins: [keepModuleAddresses],
    logLevel: 'warning',
  });
  for (const workspace of workspaces) {
    rmSync(join(ROOT, 'dist', workspace), { recursive: true, force: true });
    for (const file of globSync(`${workspace}/src/**/assets/**`, { cwd: ROOT })) {
      cpSync(join(ROOT, file), join(ROOT, 'dist', file));
    }
  }
}
