// Calls that are made together go in one request, to a bridge that offers that.
import { BATCH_PATH, BatchLine } from '@money-transfer/core/partners/batches';
import {
  exchange,
  failedWith,
  refusedWith,
  send,
  type Exchanged,
  type Line,
  type Request,
} from './exchange';
import { retryAfterMs } from './retry-after';

interface Waiter {
  request: Request<unknown>;
  resolve(result: Exchanged<unknown> | Promise<Exchanged<unknown>>): void;
}

const LINE_MISSING: Exchanged<never> = {
  reply: { outcome: 'unknown' },
  fault: { error: 'Error', code: 'NO_LINE_IN_BATCH' },
};

function resultOf(
  { status, body, retryAfterSeconds }: BatchLine,
  { expect }: Request<unknown>,
): Exchanged<unknown> {
  if (status < 200 || status >= 300)
    return refusedWith(status, retryAfterMs({ 'retry-after': String(retryAfterSeconds) }, 0));
  const { data, error } = expect.safeParse(body);
  return error ? failedWith(error) : { reply: { outcome: 'answered', body: data } };
}

/** A waiter's first result stands, so whatever ends the request answers only those with no line. */
async function exchangeAll(line: Line, waiters: Waiter[], timeoutMs: number): Promise<void> {
  const text = new TextDecoder();
  let partial = '';

  function read(json: string): void {
    try {
      const told = BatchLine.parse(JSON.parse(json));
      const waiter = waiters[told.index];
      waiter?.resolve(resultOf(told, waiter.request));
    } catch {
      // It costs only its own call, which is then unknown.
    }
  }

  function onBytes(chunk: Buffer): void {
    const lines = (partial + text.decode(chunk, { stream: true })).split('\n');
    partial = lines.pop() ?? '';
    lines.forEach(read);
  }

  let resultFor: (request: Request<unknown>) => ReturnType<typeof exchange> | Exchanged<never>;
  try {
    const calls = waiters.map(({ request: { path, body } }) => ({ path, body }));
    const { statusCode, headers } = await send(
      line,
      { path: BATCH_PATH, body: { calls } },
      timeoutMs,
      onBytes,
    );
    if (partial) read(partial);
    if (statusCode < 300) resultFor = () => LINE_MISSING;
    else if (statusCode === 404) {
      // It no longer has the route, so it took none of them.
      line.maxBatchCalls = 0;
      resultFor = (request) => exchange(line, request, timeoutMs);
    } else {
      // A 409 for the whole says nothing of any one id.
      const status = statusCode === 409 ? 500 : statusCode;
      resultFor = () => refusedWith(status, retryAfterMs(headers, line.clock.now().getTime()));
    }
  } catch (error) {
    resultFor = () => failedWith(error);
  }
  for (const { request, resolve } of waiters) resolve(resultFor(request));
}

/** Like `exchange`, with the calls made in the same turn of the event loop. Never throws. */
export function createBatcher(
  line: Line,
  timeoutMs: number,
): <Body>(request: Request<Body>) => Promise<Exchanged<Body>> {
  const waiting: Waiter[] = [];

  function flush(): void {
    while (waiting.length > 0) {
      const [first, ...others] = waiting.splice(0, Math.max(1, line.maxBatchCalls)) as [
        Waiter,
        ...Waiter[],
      ];
      if (others.length === 0) first.resolve(exchange(line, first.request, timeoutMs));
      else void exchangeAll(line, [first, ...others], timeoutMs);
    }
  }

  return <Body>(request: Request<Body>) =>
    line.maxBatchCalls < 2
      ? exchange(line, request, timeoutMs)
      : new Promise<Exchanged<Body>>((resolve) => {
          if (waiting.push({ request, resolve: resolve as Waiter['resolve'] }) === 1)
            setImmediate(flush);
        });
}
