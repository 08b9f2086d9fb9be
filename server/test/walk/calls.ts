// Every way into the running server, found from the server itself so that none can be missed.
import { subscribe } from 'node:diagnostics_channel';
import { IdempotencyHeaders } from '@money-transfer/core/common/idempotency';
import { z } from 'zod';

const routesByServer = new WeakMap();

subscribe('fastify.initialization', ({ fastify }) => {
  const routes = [];
  routesByServer.set(fastify, routes);
  fastify.addHook('onRoute', (route) => void routes.push(route));
});

const asJsonSchema = (schema) => z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
export const optionsOf = (schema) =>
  (schema.oneOf ?? schema.anyOf)?.flatMap(optionsOf) ??
  [schema.type].flat().map((type) => ({ ...schema, type }));

const FEED_ROUTES = ['/alerts/feed', '/alerts/acknowledgements'];

/** What a route must ask for. A new one needs an unlocked session unless it is named here. */
function credentialOf(url) {
  if (
    /^\/(auth\/|requests\/outcome$|health$|business$|docs|(console|lost-phone)\/static\/)/.test(url)
  )
    return 'none';
  if (/^\/(console\/(sign-in|code|sign-out)|lost-phone)$/.test(url)) return 'form';
  if (/^\/(shop\/watch$|counter)/.test(url)) return 'none';
  if (url.startsWith('/console')) return 'agent';
  if (url.startsWith('/notices/')) return 'signature';
  return FEED_ROUTES.includes(url) ? 'feed' : 'session';
}

function callsTo(method, url, { params, querystring: query, headers, body }) {
  // One key on every variant of a call would only fetch the first reply. Keys have their own tests.
  const parts = Object.entries({ params, query, headers, body }).filter(
    ([, schema]) => schema && schema !== IdempotencyHeaders,
  );
  const properties = Object.fromEntries(
    parts.map(([part, schema]) => [part, asJsonSchema(schema)]),
  );

  return (body ? optionsOf(properties.body) : [undefined]).map((variant) => {
    const type = variant?.properties?.type?.const;
    return {
      name: [method, url, type].filter(Boolean).join(' '),
      method,
      url,
      type,
      credential: credentialOf(url),
      checks: Object.fromEntries(parts),
      schema: { type: 'object', properties: { ...properties, ...(variant && { body: variant }) } },
    };
  });
}

/** One call for each method and route, and for each kind of payment and notice. */
export function callsOf({ api, services }) {
  const routes = routesByServer
    .get(api)
    .flatMap(({ method, url, schema = {} }) =>
      [method].flat().flatMap((verb) => (verb === 'HEAD' ? [] : callsTo(verb, url, schema))),
    );
  const notices = services.eventHandlers.flatMap(({ from, schema }) =>
    from.flatMap((partner) => callsTo('POST', `/notices/${partner}`, { body: schema })),
  );
  const calls = [...notices, ...routes.filter(({ credential }) => credential !== 'signature')];
  return [...new Map(calls.map((call) => [call.name, call])).values()];
}

/** Every field of an input, at any depth, with its path and schema. */
export function fieldsOf(schema, value, path = []) {
  const shape = optionsOf(schema)[0];
  const children = Array.isArray(value)
    ? [[0, shape.items, false]]
    : Object.entries(shape.properties ?? {}).map(([name, child]) => [
        name,
        child,
        shape.required?.includes(name) ?? false,
      ]);
  return children.flatMap(([name, child, required]) => [
    { path: [...path, name], schema: child, required, value: value?.[name] },
    ...(value?.[name] ? fieldsOf(child, value[name], [...path, name]) : []),
  ]);
}

/** A copy of `input` with `value` at `path`. */
export function withField(input, [name, ...rest], value) {
  const copy = Array.isArray(input) ? [...input] : { ...input };
  copy[name] = rest.length > 0 ? withField(input[name], rest, value) : value;
  return copy;
}
