// The assistant's page is one small document, so it costs a weak signal one request.
import { hash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Api } from '../../platform/http/api';

const sourceOf = (text: string): string => `'sha256-${hash('sha256', text, 'base64')}'`;

export async function serveCounterPage(api: Api): Promise<void> {
  const [frame, style, script] = await Promise.all([
    readFile(new URL('./assets/counter.html', import.meta.url), 'utf8'),
    readFile(new URL('./assets/counter.css', import.meta.url), 'utf8'),
    readFile(new URL('./assets/counter.js', import.meta.url), 'utf8'),
  ]);
  const page = frame
    .replace('</head>', () => `<style>${style}</style></head>`)
    .replace('</body>', () => `<script>${script}</script></body>`);
  const policy = [
    "default-src 'none'",
    `style-src ${sourceOf(style)}`,
    `script-src ${sourceOf(script)}`,
    "connect-src 'self'",
    'img-src data:',
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; ');

  api.get('/counter', { schema: { hide: true } }, (_request, reply) =>
    reply.type('text/html; charset=utf-8').header('content-security-policy', policy).send(page),
  );
}
