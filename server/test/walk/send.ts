import { randomUUID } from 'node:crypto';
import { Webhook } from 'standardwebhooks';
import { getGlobalDispatcher } from 'undici';

/** Text that goes on the wire as it is, in place of a field's JSON or percent-encoding. */
export class Raw {
  constructor(text) {
    this.text = text;
  }
}

function json(value) {
  const raws = [];
  const text = JSON.stringify(value, (_key, part) =>
    part instanceof Raw ? `@raw${raws.push(part.text) - 1}@` : part,
  );
  return text?.replace(/"@raw(\d+)@"/g, (_match, index) => raws[index]);
}

function escaped(value) {
  const text = typeof value === 'string' ? value : json(value);
  if (value instanceof Raw && /^[\w%.-]*$/.test(text)) return text;
  // Half a surrogate pair has no UTF-8, so it is sent as the bytes that a careless client writes.
  return text
    .split(/\p{Cs}/u)
    .map(encodeURIComponent)
    .join('%ED%A0%80');
}

const urlEncoded = (fields = {}) =>
  Object.entries(fields)
    .flatMap(([name, value]) => (Array.isArray(value) ? value : [value]).map((one) => [name, one]))
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${escaped(value)}`)
    .join('&');

export function signatureHeaders(secret, body, at = new Date()) {
  const id = randomUUID();
  return {
    'webhook-id': id,
    'webhook-timestamp': String(Math.floor(at.getTime() / 1000)),
    'webhook-signature': new Webhook(secret).sign(id, at, body),
  };
}

export const isForm = ({ credential }) => credential === 'agent' || credential === 'form';

/** The headers, and form fields, with which a rightful caller makes this call. */
export function credentialsFor(call, { world, user, agent }) {
  if (isForm(call)) return { headers: { cookie: agent.cookie }, fields: { _csrf: agent.csrf } };
  if (call.credential === 'signature') return { signWith: world.noticeSecret };
  return bearing(call.credential === 'feed' ? user.feedToken : user.accessToken);
}

export const bearing = (token) => ({ headers: { authorization: `Bearer ${token}` } });

/** An input is `params`, `query`, `headers` and `body`, or `bytes` in place of the body. */
export function encode(call, input, { headers, fields, signWith } = {}) {
  const path = call.url.replace(/:(\w+)/g, (_match, name) => escaped(input.params?.[name] ?? ''));
  const written = isForm(call) ? urlEncoded({ ...fields, ...input.body }) : json(input.body ?? {});
  const body = call.method === 'GET' ? undefined : (input.bytes ?? written);
  const type = isForm(call) ? 'application/x-www-form-urlencoded' : 'application/json';
  const ownHeaders = Object.entries(input.headers ?? {})
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [name, escaped(value)]);
  return {
    method: call.method,
    path: `${path}?${urlEncoded(input.query)}`,
    headers: {
      ...(body !== undefined && { 'content-type': input.contentType ?? type }),
      ...(signWith && signatureHeaders(signWith, body)),
      ...Object.fromEntries(ownHeaders),
      ...headers,
    },
    body,
  };
}

/** Gives the status and text of the reply or, from a feed, of its first event. */
export async function deliver(origin, request) {
  const { statusCode, headers, body } = await getGlobalDispatcher().request({ origin, ...request });
  let text = '';
  for await (const chunk of body.setEncoding('utf8')) {
    text += chunk;
    if (headers['content-type'] === 'text/event-stream' && text.includes('\n\n')) break;
  }
  return { status: statusCode, headers, text };
}

export const send = (world, call, input, credentials = {}) =>
  deliver(world.server.url, encode(call, input, credentials));

/** What a signed-in agent's browser would send with each form. */
export async function agentCredentials(browser) {
  const { hidden } = await browser.open('/console/sign-in');
  return { cookie: browser.cookieHeader(), csrf: hidden._csrf };
}
