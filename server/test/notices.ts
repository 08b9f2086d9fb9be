import { randomUUID } from 'node:crypto';
import { Webhook } from 'standardwebhooks';

/** Posts a notice as a partner would, for those that the sandbox would never send. */
export async function postNotice(
  world,
  partner,
  notice,
  { at = new Date(), node = world.server } = {},
) {
  const [id, body] = [randomUUID(), JSON.stringify(notice)];
  const response = await fetch(`${node.url}/notices/${partner}`, {
    method: 'POST',
    body,
    headers: {
      'content-type': 'application/json',
      'webhook-id': id,
      'webhook-timestamp': String(Math.floor(at.getTime() / 1000)),
      'webhook-signature': new Webhook(world.noticeSecret).sign(id, at, body),
    },
  });
  return { status: response.status, body: await response.json() };
}

export const openFlags = (world, kind) =>
  world.db
    .selectFrom('flags')
    .selectAll()
    .where('kind', '=', kind)
    .where('resolvedAt', 'is', null)
    .orderBy('id')
    .execute();
