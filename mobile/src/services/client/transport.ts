import { SECOND_MS } from '@money-transfer/core/common/time';
import { IDLE_HEADER } from '@money-transfer/core/people/idle';
import type { ReplyOf, RequestOf, RouteName } from '@money-transfer/core/routes';
import { AxiosError, create, isAxiosError, type AxiosRequestConfig } from 'axios';
import { SERVER_ADDRESS } from '../../platform/serverAddress';
import { idleMs } from '../../stores/touch';
import { noteAnswer, noteNoAnswer } from './connection';
import { RequestFailure } from './failure';

export const REQUEST_TIMEOUT_MS = 30_000;

export const http = create({
  baseURL: SERVER_ADDRESS,
  timeout: REQUEST_TIMEOUT_MS,
  // A captive portal answers 200 with a web page, which must not pass for our reply.
  responseType: 'json',
  transitional: { silentJSONParsing: false },
});

/** A route's params, query and body, and how long to wait for its reply. */
export type Call<Name extends RouteName> = RequestOf<Name> &
  Pick<AnyCall, 'timeoutMs' | 'download'>;

/** The call may be left out only when the route takes nothing. */
export type CallArguments<Name extends RouteName> =
  object extends RequestOf<Name> ? [call?: Call<Name>] : [call: Call<Name>];

export interface AnyCall {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
  timeoutMs?: number;
  idempotencyKey?: string;
  /** The media type of the file that the route answers with. */
  download?: string;
}

export const isRead = (route: RouteName): boolean => route.startsWith('GET ');

/** A refusal is still JSON, and anything else, such as a captive portal's page, is no reply. */
const asFile = (mediaType: string): AxiosRequestConfig => ({
  responseType: 'text',
  transformResponse(text: string, headers) {
    const type = String(headers['content-type']);
    if (type.startsWith(mediaType)) return text;
    if (type.startsWith('application/json')) return JSON.parse(text) as unknown;
    throw new AxiosError('The reply is not ours.', AxiosError.ERR_BAD_RESPONSE);
  },
});

/** One request. Features use `api` from `./client`, which adds the session, or `publicApi`. */
export async function exchange<Name extends RouteName>(
  route: Name,
  { params = {}, query, body, timeoutMs, idempotencyKey, download }: AnyCall,
  bearer?: string | null,
): Promise<ReplyOf<Name>> {
  const [method, path = ''] = route.split(' ');
  try {
    const { data } = await http.request<ReplyOf<Name>>({
      method,
      url: path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? '')),
      params: query,
      // Otherwise axios labels the empty body as a form, which the server refuses.
      data: body ?? (method === 'POST' || method === 'PUT' ? {} : undefined),
      headers: {
        [IDLE_HEADER]: Math.floor(idleMs() / SECOND_MS),
        ...(bearer && { Authorization: `Bearer ${bearer}` }),
        ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
      },
      timeout: timeoutMs,
      ...(download && asFile(download)),
    });
    noteAnswer();
    return data;
  } catch (error) {
    if (!isAxiosError(error)) throw error;
    const failure = new RequestFailure(error.response?.status ?? null, error.response?.data);
    if (failure.unanswered) noteNoAnswer();
    else noteAnswer();
    throw failure;
  }
}
