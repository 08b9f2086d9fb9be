// Overload is measured in unanswered requests, never in time, so a slow machine does not trip it.
import type { FastifyReply, FastifyRequest, HookHandlerDoneFunction } from 'fastify';
import { busy } from '../../platform/http/refusal';

/** Each lane fills by itself: a rush of sign-ins turns away no payment and no partner. */
export const MAX_IN_FLIGHT = { signedIn: 2_048, notices: 2_048, passwords: 128, open: 2_048 };

const HASHES_A_PASSWORD = /^\/(auth\/(signup|signin|recovery\/reset)|console\/sign-in)$/;

/** These stay open, and cost nothing while they wait. */
const WAITS_FOR_NEWS = ['/alerts/feed', '/shop/watch', '/counter/watch'];

type Gate = (request: FastifyRequest, reply: FastifyReply, done: HookHandlerDoneFunction) => void;

function gateFor(maxInFlight: number): Gate {
  const inFlight = new Set<FastifyRequest>();
  return (request, reply, done) => {
    if (inFlight.size >= maxInFlight) {
      // A reply never closes if its client left earlier, or while it queued behind another.
      for (const oldest of inFlight) {
        if (!oldest.socket.destroyed) break;
        inFlight.delete(oldest);
      }
      if (inFlight.size >= maxInFlight) return done(busy());
    }
    inFlight.add(request);
    reply.raw.on('close', () => inFlight.delete(request));
    done();
  };
}

/** Hooks that answer 503 at once, with no database work, when their lane is full. */
export function createGates(): Record<'signedIn' | 'open', Gate> {
  const notices = gateFor(MAX_IN_FLIGHT.notices);
  const passwords = gateFor(MAX_IN_FLIGHT.passwords);
  const open = gateFor(MAX_IN_FLIGHT.open);
  return {
    signedIn: gateFor(MAX_IN_FLIGHT.signedIn),
    open(request, reply, done) {
      const { url = '' } = request.routeOptions;
      if (WAITS_FOR_NEWS.includes(url)) return done();
      if (url.startsWith('/notices/')) return notices(request, reply, done);
      (HASHES_A_PASSWORD.test(url) ? passwords : open)(request, reply, done);
    },
  };
}
