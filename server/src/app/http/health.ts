import { requireWritable } from '../../platform/db/database';
import { isOutage, publicCauseOf } from '../../platform/db/outage';
import { Refusal } from '../../platform/http/refusal';
import type { Deps } from '../../platform/platform';

export async function checkHealth({ db }: Deps<'db'>): Promise<{ status: 'ok' }> {
  try {
    await requireWritable(db);
    return { status: 'ok' };
  } catch (error) {
    if (!isOutage(error)) throw error;
    throw new Refusal(503, 'unavailable', publicCauseOf(error), { retryAfterSeconds: 2 });
  }
}
