export const jsonClient = (baseUrl, headers = () => ({})) => {
  const send =
    (method) =>
    async (path, body = undefined) => {
      const response = await fetch(baseUrl() + path, {
        method,
        headers: {
          ...(body !== undefined && { 'content-type': 'application/json' }),
          ...headers(),
        },
        body: JSON.stringify(body),
      });
      return { status: response.status, body: await response.json() };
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
