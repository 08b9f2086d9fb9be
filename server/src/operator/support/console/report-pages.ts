import { after, DAY_MS, startOfWatDay, watDay } from '@money-transfer/core/common/time';
import { z } from 'zod';
import type { Api } from '../../../platform/http/api';
import type { Deps } from '../../../platform/platform';
import { readPastDay, reportOn } from '../../reports/report';
import * as wording from '../../reports/wording';
import { auditView } from './audit';
import { readField, showFormAgain } from './forms';
import { render } from './render';

const ReportQuery = z.object({ day: z.string().optional() });

export function reportPages(scope: Api, deps: Deps<'db' | 'patientDb' | 'clock'>): void {
  scope.get('/report', { schema: { querystring: ReportQuery } }, async (request, reply) => {
    const now = deps.clock.now();
    const today = watDay(now);
    const typed = request.query.day || today;
    try {
      const day = readField('day', readPastDay(typed, now));
      await auditView(deps, request.agent, 'report.view', day);
      const report = await reportOn(deps.patientDb, day);
      const start = startOfWatDay(day);
      const [before, next] = [-DAY_MS, DAY_MS].map((shiftMs) => watDay(after(start, shiftMs)));
      return render(reply, 'report', { ...wording, day, today, start, before, next, report });
    } catch (error) {
      return showFormAgain(reply, error, 'report', { day: typed, today });
    }
  });
}
