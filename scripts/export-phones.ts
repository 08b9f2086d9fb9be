import { run } from './shell';

// Hermes ships no bytecode compiler for Linux on Arm.
const flags = process.platform === 'linux' && process.arch !== 'x64' ? '-- --no-bytecode' : '';

process.exitCode = run(`npm run export:phones -w mobile ${flags}`) ? 0 : 1;
