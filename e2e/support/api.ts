export interface Api {
  /** Gives the status and body, whatever they are. */
  send<Body>(method: string, path: string, body?: object): Promise<{ status: number; body: Body }>;
  /** These give the body, and throw unless the status is 2xx. */
  get<Body>(path: string): Promise<Body>;
  post<Body>(path: string, body?: object): Promise<Body>;
  put<Body>(path: string, body: object): Promise<Body>;
}

/** A JSON client for the server or the sandbox. */
export function apiAt(baseUrl: string, accessToken?: string): Api {
  return apiThrough(async <Body>(method: string, path: string, body?: object) => {
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        ...(body && { 'content-type': 'application/json' }),
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    return { status: response.status, body: (text && JSON.parse(text)) as Body };
  });
}

export function apiThrough(send: Api['send']): Api {
  async function succeed<Body>(method: string, path: string, body?: object) {
    const reply = await send<Body>(method, path, body);
    if (reply.status < 300) return reply.body;
    throw new Error(`${method} ${path} answered ${reply.status}: ${JSON.stringify(reply.body)}`);
  }

  return {
    send,
    get: (path) => succeed('GET', path),
    post: (path, body = {}) => succeed('POST', path, body),
    put: (path, body) => succeed('PUT', path, body),
  };
}
