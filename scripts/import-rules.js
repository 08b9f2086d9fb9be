// Which folder may import which, as ESLint configuration.
const WORKSPACES = ['core', 'server', 'bridge', 'sandbox', 'cli', 'mobile', 'e2e', 'bench'];

const restrict = (files, ...patterns) => ({
  files,
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
});

/** Catches both the package's name and a relative path into its folder. */
function onlyWorkspaces(own, ...allowed) {
  const others = WORKSPACES.filter((name) => name !== own && !allowed.includes(name)).join('|');
  return {
    regex: `^@money-transfer/(${others})(/|$)|^(\\.\\./)+(${others})/(src|test|support)/`,
    message: `${own} may import ${allowed.join(', ') || 'no other workspace'}.`,
  };
}

const APP = [
  onlyWorkspaces('mobile', 'core'),
  {
    regex: '^(zod|@money-transfer/core/([\\w-]+/(api|routes|idempotency)|partners|routes))(/|$)',
    allowTypeImports: true,
    message: 'Import only types from the schemas, so that zod stays out of the app.',
  },
];

const NO_CLIENT = {
  regex: '^axios$|/services/client/(client|publicApi|transport)$',
  allowTypeImports: true,
  message: 'Only services talk to the server.',
};

const notUpTo = (...layers) => ({
  regex: `^(\\.\\./)+(${layers.join('|')})/`,
  allowTypeImports: true,
  message: 'Imports run from screen to hook to service to client, never back up.',
});

const layer = (name, ...patterns) => ({
  ...restrict([`mobile/src/${name}/**`], ...APP, ...patterns),
  ignores: ['**/*.test.*'],
});

export const importRules = [
  restrict(['core/**'], onlyWorkspaces('core')),
  restrict(['bridge/**'], onlyWorkspaces('bridge', 'core')),
  restrict(['sandbox/**'], onlyWorkspaces('sandbox', 'core', 'bridge')),
  restrict(['server/**'], onlyWorkspaces('server', 'core')),
  restrict(['server/test/**', 'server/**/*.test.ts'], onlyWorkspaces('server', 'core', 'sandbox')),
  restrict(['cli/**'], onlyWorkspaces('cli', 'core', 'server', 'bridge', 'sandbox')),
  restrict(['e2e/**'], { ...onlyWorkspaces('e2e', 'core'), allowTypeImports: true }),
  restrict(['mobile/**'], ...APP),
  layer('screens', NO_CLIENT),
  layer('components', NO_CLIENT, notUpTo('screens')),
  layer('hooks', NO_CLIENT, notUpTo('screens', 'components')),
  layer('services', notUpTo('screens', 'components', 'hooks')),
  layer('{stores,platform}', NO_CLIENT, notUpTo('screens', 'components', 'hooks')),
];
