// The server's parts from the bottom up, and the ESLint rule that keeps imports pointing down.
import { dirname, relative, resolve, sep } from 'node:path';
import { fileURLToPath } from 'node:url';

export const SOURCE = fileURLToPath(new URL('../../server/src', import.meta.url));

/** A part may import those before it. Parts in an inner list stand side by side, and may not. */
const LAYERS = {
  platform: [
    'ids',
    'keyring',
    'db',
    'partners',
    'http',
    'platform',
    'batched',
    'jobs',
    'feature',
    'rate-limits',
    'idempotency',
  ],
  outbox: [],
  identity: ['tables', 'deps', 'auth', 'account'],
  money: [
    'flags',
    'ledger',
    'wording',
    'payment-kind',
    'deps',
    'closing',
    'events',
    'partner-lists',
    'catalogue',
    'payments',
    'wallet',
  ],
  alerts: [],
  products: [['topups', 'cards', 'transfers', 'bills', 'swaps', 'statements']],
  operator: [
    'tables',
    'reports',
    'audit',
    'users',
    'sign-up-budget',
    'partners-in-use',
    'flags',
    'reconciliation',
    'metrics',
    'support',
    'keys',
    'feature',
  ],
  app: [],
};

const RANKS = new Map(
  Object.entries(LAYERS)
    .flatMap(([layer, parts]) =>
      parts.length === 0
        ? [[layer]]
        : parts.map((peers) => [peers].flat().map((part) => `${layer}/${part}`)),
    )
    .flatMap((peers, rank) => peers.map((part) => [part, rank])),
);

function partOf(path) {
  const [layer, name = ''] = relative(SOURCE, path).split(sep);
  return RANKS.has(layer) ? layer : `${layer}/${name.replace(/\.ts$/, '')}`;
}

export const importsPointDown = {
  create(context) {
    const own = partOf(context.filename);
    return {
      Program(node) {
        if (!RANKS.has(own)) context.report({ node, message: `Give ${own} its place in LAYERS.` });
      },
      // Type imports are among these.
      'ImportDeclaration, ImportExpression, ExportNamedDeclaration[source], ExportAllDeclaration'(
        node,
      ) {
        const path = node.source.value;
        if (!path.startsWith('.')) return;
        const other = partOf(resolve(dirname(context.filename), path));
        if (other === own || RANKS.get(other) < RANKS.get(own)) return;
        context.report({ node, message: `${own} may not import ${other}, which is not below it.` });
      },
    };
  },
};
