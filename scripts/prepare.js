// npm runs `prepare` when it packs this project or installs it from git, which both need a build,
// but also after every `npm install` in a checkout, which does not.
import { execSync } from 'node:child_process';

const { env } = process;
const isPacking = ['pack', 'publish'].includes(env.npm_command);
const isOwnInstall = env.npm_config_local_prefix === process.cwd() && !env.npm_config_global;

if (!env.MONEY_TRANSFER_INSTALLING && (isPacking || !isOwnInstall)) {
  execSync('npm run build --global=false', { stdio: ['ignore', process.stderr, process.stderr] });
}
