import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, run } from '../../scripts/shell';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** Fixed, so that Metro's cache serves the next run. The stand-in network leads it to the server. */
export const BUILT_IN_ADDRESS = 'https://wallet.test';

const FOLDER = join(ROOT, 'mobile/.expo/phones');

export function bundlePath(platform: Platform): string {
  const { fileMetadata } = JSON.parse(readFileSync(join(FOLDER, 'metadata.json'), 'utf8'));
  return join(FOLDER, fileMetadata[platform].bundle);
}

/** The global setup. It keeps the JavaScript that Hermes's compiler would have been given. */
export default function exportBundles(): void {
  const command = `npm run export:phones -- --no-bytecode --no-minify --output-dir "${FOLDER}"`;
  const settings = { EXPO_PUBLIC_API_URL: BUILT_IN_ADDRESS, EXPO_PUBLIC_ALERT_CHANNEL: 'local' };
  // Vitest sets NODE_ENV to `test`, which Babel would obey.
  if (!run(command, { ...settings, NODE_ENV: 'production' })) throw new Error('The export failed.');
}
