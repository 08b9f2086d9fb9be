import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { EXPO_ENV, ROOT } from '../../scripts/shell';

/** Runs Expo's command in `mobile`, with these settings and none of the reader's own. */
export function expo(args: string[], settings: NodeJS.ProcessEnv = {}) {
  const inherited = Object.entries(process.env).filter(([name]) => !/^(EXPO_|NODE_ENV)/.test(name));
  return promisify(execFile)(process.execPath, [join(ROOT, 'node_modules/expo/bin/cli'), ...args], {
    cwd: join(ROOT, 'mobile'),
    env: { ...Object.fromEntries(inherited), ...EXPO_ENV, EXPO_NO_DOTENV: '1', ...settings },
  });
}
