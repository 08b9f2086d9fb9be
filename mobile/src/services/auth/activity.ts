import { api } from '../client/client';

/** Any request tells the server when the user last touched the app, and this one is small. */
export function reportActivity(): void {
  // If it is lost, the worst that follows is an early lock.
  api('GET /wallet').catch(() => undefined);
}
