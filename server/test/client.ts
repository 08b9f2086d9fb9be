import { request } from 'undici';

export const jsonClient = (baseUrl, headers = () => ({})) => {
  const send =
    (method) =>
    async (path, body = undefined) => {
      const response = await request(baseUrl() + path, {
        method,
        headers: {
          ...(body !== undefined && { 'content-type': 'application/json' }),
          ...headers(),
        },
        body: JSON.stringify(body),
      });
      return { status: response.statusCode, body: await response.body.json() };
    };
  return {
    get: send('GET'),
    post: send('POST'),
    put: send('PUT'),
    patch: send('PATCH'),
    delete: send('DELETE'),
  };
};

/** The body of a reply that had to succeed. */
export async function ok(pending) {
  const { status, body } = await pending;
  if (status !== 200) throw new Error(`Expected 200, got ${status}: ${JSON.stringify(body)}`);
  return body;
}
