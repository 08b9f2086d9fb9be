// The demo from source, restarted on each change, beside Expo's development server.
import { spawn } from 'node:child_process';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { createProxyServer } from 'httpxy';
import { EXPO_ENV, ROOT } from './shell';

const API = 'http://127.0.0.1:4000';
const METRO_PORT = 8081;
const METRO = `http://localhost:${METRO_PORT}`;
const LIVE_APP_PORT = 4002;
const METRO_PATH = /^\/(app\b|assets\b|_expo\/|symbolicate|favicon\.ico|[^?]*\.(bundle|map)\b|$)/;

const env = { ...process.env, ...EXPO_ENV };
const demoArguments = ['demo', '--app', 'dist/app', ...process.argv.slice(2)];
const children = [
  spawn(
    process.execPath,
    ['--import', 'tsx', '--watch', '--watch-preserve-output', 'cli/src/main.ts', ...demoArguments],
    { cwd: ROOT, env, stdio: ['ignore', 'inherit', 'inherit'] },
  ),
  spawn(
    process.execPath,
    [join(ROOT, 'node_modules/expo/bin/cli'), 'start', '--port', String(METRO_PORT)],
    { cwd: join(ROOT, 'mobile'), env, stdio: 'inherit' },
  ),
];

// The web app calls the origin that served it, so one address must lead to both servers.
const proxy = createProxyServer({});
const front = createServer((request, response) => {
  const target = METRO_PATH.test(request.url ?? '') ? METRO : API;
  proxy.web(request, response, { target }).catch(() => response.destroy());
});
front.on('upgrade', (request, _socket, head) => {
  const { socket } = request;
  proxy.ws(request, socket, { target: METRO }, head).catch(() => socket.destroy());
});
front.listen(LIVE_APP_PORT, '127.0.0.1', () => {
  console.log(`The app, refreshed on each change: http://localhost:${LIVE_APP_PORT}`);
});

process.on('exit', () => children.forEach((child) => child.kill()));
for (const child of children) child.on('exit', () => process.exit());
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());
