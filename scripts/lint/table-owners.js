// The ESLint rule that only a table's owner writes it. The owner is the folder whose migration
// creates the table, with its subfolders.
import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join, relative, sep } from 'node:path';
import { SOURCE } from './server-layers.js';

const CREATES = /\b(?:CREATE (?:UNLOGGED )?TABLE|ALTER TABLE \w+ RENAME TO) (\w+)/g;

const TABLE = String.raw`(?:only\s+)?(?:public\.)?"?(\w+)"?`;
const SQL_WRITES = [
  String.raw`\b(?:insert\s+into|merge\s+into|delete\s+from|truncate(?:\s+table)?)\s+${TABLE}`,
  String.raw`\bupdate\s+${TABLE}(?:\s+(?:as\s+)?\w+)?\s+set\b`,
].map((pattern) => new RegExp(pattern, 'gi'));

const KYSELY_WRITE =
  'CallExpression[callee.property.name=/^(insertInto|mergeInto|updateTable|deleteFrom)$/]';

const OWNERS = new Map(
  readdirSync(SOURCE, { recursive: true })
    .filter((file) => file.endsWith('.ts') && !file.endsWith('.test.ts'))
    .flatMap((file) =>
      [...readFileSync(join(SOURCE, file), 'utf8').matchAll(CREATES)].map(([, table]) => [
        table,
        dirname(file),
      ]),
    ),
);

/** Kysely's `cardHolds as hold` is SQL's `card_holds`. */
const sqlNameOf = (name) => name.split(' ')[0].replace(/[A-Z]/g, '_$&').toLowerCase();

export const onlyOwnersWrite = {
  create(context) {
    const file = relative(SOURCE, context.filename);

    function check(node, table) {
      const owner = OWNERS.get(table);
      if (!owner || file.startsWith(owner + sep)) return;
      context.report({ node, message: `Only ${owner} writes ${table}. Call a function there.` });
    }

    function checkSql(node, text) {
      for (const pattern of SQL_WRITES) {
        for (const [, table] of text.matchAll(pattern)) check(node, table.toLowerCase());
      }
    }

    return {
      [KYSELY_WRITE]({ arguments: [name] }) {
        if (name.type === 'Literal') check(name, sqlNameOf(name.value));
        else context.report({ node: name, message: 'Name the table, so that its owner is known.' });
      },
      // Helpers such as `leaseFrom` write the table that they are given.
      'CallExpression > ObjectExpression > Property[key.name="table"] > Literal': (node) =>
        check(node, node.value),
      Literal: (node) => checkSql(node, String(node.value)),
      TemplateElement: (node) => checkSql(node, node.value.raw),
    };
  },
};
