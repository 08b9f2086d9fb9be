// What the tests of a bridge and of the sandbox share.
import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Fastify from 'fastify';
import { Webhook } from 'standardwebhooks';
import { onTestFinished } from 'vitest';

export const apiKey = 'test-key';
export const noticeSecret = randomBytes(32).toString('base64');

export const airtimeOrder = (fields = {}) => ({
  id: randomUUID(),
  type: 'airtime',
  amountKobo: 50_000,
  phone: '+2348031234567',
  network: 'mtn',
  ...fields,
});

export function temporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'partner-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  return directory;
}

/** Stands where the server would: it keeps the notices whose signatures hold. */
export async function startReceiver() {
  const app = Fastify({ forceCloseConnections: true });
  const receiver = { url: '', status: 200, reply: {}, attempts: 0, notices: [] };
  app.addContentTypeParser('application/json', { parseAs: 'string' }, async (request, text) =>
    new Webhook(noticeSecret).verify(text, request.headers),
  );
  app.post('/notices/:partner', ({ params, body, headers }, reply) => {
    receiver.attempts++;
    const notice = { partner: params.partner, id: headers['webhook-id'], body };
    if (receiver.status === 200) receiver.notices.push(notice);
    return reply.code(receiver.status).send(receiver.reply);
  });
  receiver.url = await app.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => app.close());
  return receiver;
}

export const callerOf =
  (url) =>
  async (path, body, init = {}) => {
    const response = await fetch(url + path, {
      method: body ? 'POST' : 'GET',
      headers: { authorization: `Bearer ${apiKey}`, 'content-type': 'application/json' },
      body: body && JSON.stringify(body),
      ...init,
    });
    const isJson = response.headers.get('content-type').includes('json');
    return { status: response.status, body: await (isJson ? response.json() : response.text()) };
  };
