import { watDay } from '@money-transfer/core/common/time';
import type { Feature } from '../../platform/feature';
import { serve } from '../../platform/http/serve';
import { handOver, undoHandover } from './handovers';
import { listCredits } from './read';
import { migrations } from './tables';

export const credits: Feature = {
  migrations,
  routes(api, deps) {
    serve(api, 'GET /credits', ({ session, query }) => {
      // Over all time, a rare status would take reading every credit.
      const day = query.day ?? (query.status && watDay(deps.clock.now()));
      return listCredits(deps.db, session.userId, { ...query, day });
    });

    serve(api, 'PUT /credits/:id/handover', ({ session, params, body }) =>
      handOver(deps, session.userId, params.id, { by: 'owner', note: body.note }),
    );

    serve(api, 'DELETE /credits/:id/handover', ({ session, params }) =>
      undoHandover(deps, session.userId, params.id),
    );
  },
};
