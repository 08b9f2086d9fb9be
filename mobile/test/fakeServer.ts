import { AxiosError } from 'axios';
import { http } from '../src/services/client/transport';

export const refusal = (status, code, more = {}) => ({
  status,
  data: { code, message: `Refused: ${code}.`, ...more },
});

/**
 * Answers the app's calls in place of the network. A route, such as 'POST /auth/lock', gives a body,
 * a `refusal`, or `undefined` for a dropped connection. Unknown routes are dropped too.
 */
export function fakeServer(routes) {
  const calls = [];
  http.defaults.adapter = async (config) => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const call = {
      route,
      body: config.data && JSON.parse(config.data),
      token: config.headers.Authorization?.replace('Bearer ', ''),
      key: config.headers['Idempotency-Key'],
    };
    calls.push(call);
    const reply = await routes[route]?.(call);
    if (reply === undefined) throw new AxiosError('Network Error');
    if (reply.data?.code) throw new AxiosError('Refused', undefined, config, null, reply);
    return { status: 200, data: reply, headers: {}, config };
  };
  return { routes, callsTo: (route) => calls.filter((call) => call.route === route) };
}
