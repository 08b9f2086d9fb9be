// Expo's export for Android and iOS, into mobile/dist. Any options are passed on to it.
import { run } from './shell';

const options = process.argv.slice(2).map((option) => `"${option}"`);
// Hermes ships no bytecode compiler for Linux on Arm.
if (process.platform === 'linux' && process.arch !== 'x64') options.push('--no-bytecode');

process.exitCode = run(`npm run export:phones -w mobile -- ${options.join(' ')}`) ? 0 : 1;
