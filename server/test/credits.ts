import { openFlag } from '../src/operator/flags/open';
import { endFlag } from '../src/operator/flags/resolve';
import { ok } from './client';

const NOTE = { actor: 'operator:test', reason: 'The bank recalled it.' };

export const creditsOf = async (user, query = '') =>
  (await ok(user.api.get(`/credits${query}`))).items;

export async function takeBack({ server: { services } }, { id }) {
  await endFlag(services, await openFlag(services, id, NOTE), { action: 'recover' }, NOTE);
}
