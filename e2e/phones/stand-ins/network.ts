// The native ends of XMLHttpRequest and of Expo's fetch, over Node's own.
import { BUILT_IN_ADDRESS, type Platform } from '../bundles';
import type { Engine } from './engine';
import { SharedObject } from './expo-modules';

export function createNetwork(engine: Engine, platform: Platform, serverUrl: string) {
  const { global, later, bytes, noteFault } = engine;
  const lines = new Map<unknown, AbortController>();
  let lastRequestId = 0;

  /** Only the address that the app was built with leads anywhere. */
  async function open(key: unknown, url: string, request: RequestInit): Promise<Response> {
    if (!url.startsWith(`${BUILT_IN_ADDRESS}/`)) {
      noteFault(`The app called ${url}, which is not its server.`);
      throw new Error('No such host.');
    }
    const line = new AbortController();
    lines.set(key, line);
    return fetch(url.replace(BUILT_IN_ADDRESS, serverUrl), { ...request, signal: line.signal });
  }
  const close = (key: unknown) => lines.get(key)?.abort();

  async function exchange(id: number, { method, url, headers, data }) {
    const emit = (event, ...args) =>
      later(() => global.__rctDeviceEventEmitter.emit(event, [id, ...args]));
    try {
      const response = await open(id, url, { method, headers, body: data.string });
      emit('didReceiveNetworkResponse', response.status, Object.fromEntries(response.headers), url);
      emit('didReceiveNetworkData', await response.text());
      emit('didCompleteNetworkResponse', null, false);
    } catch (error) {
      emit('didCompleteNetworkResponse', String(error), false);
    }
  }

  const sendRequest = {
    android: (method, url, id, headers, data) => void exchange(id, { method, url, headers, data }),
    ios(request, reportId) {
      later(reportId, ++lastRequestId);
      void exchange(lastRequestId, request);
    },
  }[platform];

  class NativeResponse extends SharedObject {
    reply: Response;
    get status() {
      return this.reply.status;
    }
    get _rawHeaders() {
      return [...this.reply.headers];
    }
    text() {
      return this.reply.text();
    }
    async startStreaming() {
      const emit = (...event) => later(() => this.emit(...event));
      const write = (chunk) => emit('didReceiveResponseData', bytes(chunk));
      this.reply.body.pipeTo(new WritableStream({ write })).then(
        () => emit('didComplete'),
        (error) => emit('didFailWithError', String(error)),
      );
      return null;
    }
    cancelStreaming() {
      close(this);
    }
  }

  class NativeRequest {
    response: NativeResponse;
    constructor(response: NativeResponse) {
      this.response = response;
    }
    async start(url, { method, headers }, body) {
      this.response.reply = await open(this.response, url, { method, headers, body });
    }
    cancel() {
      close(this.response);
    }
  }

  return {
    Networking: { sendRequest, abortRequest: close },
    ExpoFetchModule: { NativeRequest, NativeResponse },
    stop: () => lines.forEach((line) => line.abort()),
  };
}
