import { create, isAxiosError, type AxiosRequestConfig } from 'axios';
import { SERVER_ADDRESS } from '../../platform/serverAddress';
import { noteAnswer, noteSilence } from './connection';
import { RequestFailure } from './failure';

export const REQUEST_TIMEOUT_MS = 30_000;

export const http = create({
  baseURL: SERVER_ADDRESS,
  timeout: REQUEST_TIMEOUT_MS,
  // A captive portal answers 200 with a web page, which must not pass for our reply.
  responseType: 'json',
  transitional: { silentJSONParsing: false },
});

/** One request, with no session attached. Features use `api` from `./client`. */
export async function exchange<Reply>(request: AxiosRequestConfig): Promise<Reply> {
  try {
    const { data } = await http.request<Reply>(request);
    noteAnswer();
    return data;
  } catch (error) {
    if (!isAxiosError(error)) throw error;
    const failure = new RequestFailure(error.response?.status ?? null, error.response?.data);
    if (!failure.unanswered) noteAnswer();
    else if (!request.signal?.aborted) noteSilence();
    throw failure;
  }
}

/** For the routes that take no access token. */
export const postOpenly = <Reply>(url: string, data: object, timeout?: number): Promise<Reply> =>
  exchange<Reply>({ method: 'post', url, data, timeout });
