// Builds the parts of dist/ whose sources have changed. Name parts to build only those.
import { createHash } from 'node:crypto';
import { cpSync, existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { globSync } from 'tinyglobby';
import { ROOT, run } from './shell';

interface Part {
  sources: string[];
  build(): Promise<void> | void;
}

const DIST = join(ROOT, 'dist');
const BUNDLED_WORKSPACES = ['core', 'server', 'bridge', 'sandbox', 'cli'];
const NOT_SOURCES = ['**/node_modules', '**/*.test.*', 'mobile/{dist,test,android,ios}'];

function exportApp(): void {
  if (!run('npm run export:web -w mobile >&2')) throw new Error('The app did not build.');
  rmSync(join(DIST, 'app'), { recursive: true, force: true });
  cpSync(join(ROOT, 'mobile/.expo/web'), join(DIST, 'app'), { recursive: true });
  // Expo keeps its resized icons in the same folder.
  rmSync(join(DIST, 'app/cache'), { recursive: true, force: true });
}

// Each tool is loaded only when it is needed, since every `npm start` runs this.
const PARTS: Record<string, Part> = {
  server: {
    sources: [...BUNDLED_WORKSPACES.map((name) => `${name}/src`), 'scripts/bundle.ts'],
    build: async () => (await import('./bundle')).bundleCommand(BUNDLED_WORKSPACES),
  },
  types: {
    sources: ['bridge/src', 'core/src', 'scripts/bridge-types.ts'],
    build: async () => (await import('./bridge-types')).writeBridgeTypes(DIST),
  },
  database: {
    sources: ['scripts/blank-database.ts'],
    build: async () => (await import('./blank-database')).keepBlankDatabase(DIST),
  },
  app: { sources: ['mobile', 'core/src'], build: exportApp },
};

function fingerprintOf(sources: string[]): string {
  const hash = createHash('sha256');
  const files = globSync([...sources, 'package*.json'], { cwd: ROOT, ignore: NOT_SOURCES });
  for (const file of files.sort()) hash.update(file).update(readFileSync(join(ROOT, file)));
  return hash.digest('hex');
}

const wanted = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(PARTS);
mkdirSync(DIST, { recursive: true });

for (const name of wanted) {
  const part = PARTS[name];
  if (!part) throw new Error(`The parts are ${Object.keys(PARTS).join(', ')}: not ${name}.`);
  const stamp = join(DIST, `.${name}.built`);
  const fingerprint = fingerprintOf(part.sources);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) continue;

  console.error(`Building the ${name}.`);
  rmSync(stamp, { force: true });
  await part.build();
  writeFileSync(stamp, fingerprint);
}
