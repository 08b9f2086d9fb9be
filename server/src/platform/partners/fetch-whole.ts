// undici's `request` makes a stream for each reply, which costs more than a small reply's bytes.
import type { IncomingHttpHeaders } from 'node:http';
import { errors, type Dispatcher } from 'undici';

export interface WholeReply {
  statusCode: number;
  headers: IncomingHttpHeaders;
  bytes: Buffer;
}

export const fetchWhole = (
  dispatcher: Dispatcher,
  request: Dispatcher.DispatchOptions,
  timeoutMs: number,
  /** Takes the bytes of a successful reply as they come, which then are not kept. */
  onBytes?: (chunk: Buffer) => void,
): Promise<WholeReply> =>
  new Promise((resolve, reject) => {
    const chunks: Buffer[] = [];
    let head: Omit<WholeReply, 'bytes'>;
    let started: Dispatcher.DispatchController | undefined;
    let late: Error | undefined;
    const timer = setTimeout(() => {
      reject((late = new errors.RequestAbortedError()));
      started?.abort(late);
    }, timeoutMs);

    dispatcher.dispatch(request, {
      onRequestStart: (controller) => (late ? controller.abort(late) : (started = controller)),
      onResponseStart: (_controller, statusCode, headers) => (head = { statusCode, headers }),
      onResponseData: (_controller, chunk) =>
        onBytes && head.statusCode < 300 ? onBytes(chunk) : chunks.push(chunk),
      onResponseEnd() {
        clearTimeout(timer);
        resolve({ ...head, bytes: Buffer.concat(chunks) });
      },
      onResponseError(_controller, error) {
        clearTimeout(timer);
        reject(error);
      },
    });
  });
