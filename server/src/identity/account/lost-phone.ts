// "I lost my phone" as a web page, for a borrowed phone that has no app. It needs no script.
import { fileURLToPath } from 'node:url';
import forms from '@fastify/formbody';
import files from '@fastify/static';
import type { Problem } from '@money-transfer/core/common/api';
import { withoutSeparators } from '@money-transfer/core/common/reading';
import { FreezeRequest } from '@money-transfer/core/people/api/security';
import { AFTER_FREEZING, WHAT_FREEZING_DOES } from '@money-transfer/core/people/freezing';
import { BRAND_ASSETS } from '@money-transfer/core/web/brand';
import { Eta } from 'eta';
import type { Api } from '../../platform/http/api';
import { HTML, SCRIPTLESS_POLICY } from '../../platform/http/pages';
import type { IdentityDeps } from '../deps';
import { freezeByPassword } from './freeze';

const PATH = '/lost-phone';
const PUBLIC_FOLDER = fileURLToPath(new URL('./assets/public', import.meta.url));

const eta = new Eta({
  views: fileURLToPath(new URL('./assets/views', import.meta.url)),
  cache: true,
});

interface PageState {
  isFrozen?: boolean;
  problem?: Problem;
  typedPhone?: string;
}

function servePage(scope: Api, deps: IdentityDeps): void {
  const page = (state: PageState): string =>
    eta.render('lost-phone', {
      ...state,
      ...deps.business,
      withoutSeparators,
      WHAT_FREEZING_DOES,
      AFTER_FREEZING,
    });

  // Refusals are decided as on every other route, and then shown in the form.
  scope.addHook('onSend', async ({ body }, reply, payload) => {
    reply.header('content-security-policy', SCRIPTLESS_POLICY).type(HTML);
    if (reply.statusCode < 400) return payload;
    const { phone } = Object(body) as { phone?: unknown };
    const typedPhone = typeof phone === 'string' ? phone : '';
    return page({ problem: JSON.parse(String(payload)) as Problem, typedPhone });
  });

  scope.get(PATH, { schema: { hide: true } }, async () => page({}));
  // No cookie stands behind it, so a forged form could do nothing without the password.
  scope.post(PATH, { schema: { hide: true, body: FreezeRequest } }, async ({ body, ip }) => {
    await freezeByPassword(deps, body, ip);
    return page({ isFrozen: true });
  });
}

export async function serveLostPhonePage(api: Api, deps: IdentityDeps): Promise<void> {
  const root = [PUBLIC_FOLDER, fileURLToPath(BRAND_ASSETS)];
  await api.register(files, { root, prefix: `${PATH}/static`, wildcard: false });
  await api.register(async (scope: Api) => {
    await scope.register(forms);
    servePage(scope, deps);
  });
}
