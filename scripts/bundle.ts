import { cpSync, readFileSync, rmSync } from 'node:fs';
import { join, relative } from 'node:path';
import { build, type BuildOptions, type Plugin } from 'esbuild';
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

export const NODE_BUNDLE: BuildOptions = {
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // These hold WebAssembly and native code, so npm installs them beside the bundle. It installs
  // zod only for the bridge kit's types.
  external: Object.keys(manifest.dependencies).filter((name) => name !== 'zod'),
  // The CommonJS packages in the bundle still call require for Node's own modules.
  banner: {
    js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);",
  },
};

/** Makes dist/money-transfer.js and dist/bridge.js, with every `assets` folder beside them. */
export async function bundleCommand(workspaces: string[]): Promise<void> {
  await build({
    absWorkingDir: ROOT,
    entryPoints: { 'money-transfer': 'cli/src/main.ts', bridge: 'bridge/src/index.ts' },
    outdir: 'dist',
    ...NODE_BUNDLE,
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
