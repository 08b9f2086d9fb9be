import { z } from 'zod';
import { matcherOf, Refusal, type App } from './http';
import type { Kit } from './kit';
import type { Callback, Context } from './vendor';

type OnCallback = (callback: Callback, context: Context) => Promise<unknown>;

/** The vendor has no API key of ours, so the address itself is the secret. */
export function serveCallbacks(
  app: App,
  { callVendor }: Kit,
  token: string,
  onCallback: OnCallback,
): void {
  const isToken = matcherOf(token);
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, done) =>
    done(null, bytes),
  );
  app.route({
    method: ['GET', 'POST'],
    url: '/callbacks/:token',
    schema: { params: z.object({ token: z.string() }) },
    async handler({ params, url, headers, body = Buffer.alloc(0) }) {
      if (!isToken(params.token)) throw new Refusal(404, 'not_found', 'There is nothing here.');
      const callback = {
        query: new URL(url, 'http://bridge').searchParams,
        headers,
        body: body as Buffer,
      };
      return (await callVendor('onCallback', (context) => onCallback(callback, context))) ?? {};
    },
  });
}
