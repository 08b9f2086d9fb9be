// Whoever is refused must be told what to do next. Messages built in another file are not seen here.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import ts from 'typescript';
import { expect, it } from 'vitest';

/** Which argument is the message. */
const MESSAGE_AT = { Refusal: 2, refused: 1, partnerUnavailable: 0 };

const STEPS = `ask check choose confirm contact continue do enter finish freeze fund go keep look open pay
  refresh remove reset revoke send sign start terminate try turn type unblock unlock use wait`;
/** A sentence or clause that opens with an order, or the tries that are left. */
const NEXT_STEP = new RegExp(
  `(?:^|[.,…] )(?:or |please |then )?(?:${STEPS.split(/\s+/).join('|')})\\b|… left\\.`,
  'im',
);

const WITHOUT_A_STEP = [
  // The app shows these under the name check, with a step of its own.
  'Account could not be verified',
  // `describeDelay` ends it with one.
  'Nothing was paid. …',
  // No person reads these.
  'The biller gave no catalogue.',
  'The notice is unsigned, stale or altered.',
];

const nodesOf = (node) => [node, ...node.getChildren().flatMap(nodesOf)];

function valueOf(name) {
  const declared = (node) => ts.isVariableDeclaration(node) && node.name.getText() === name.text;
  const scope = ts.findAncestor(
    name,
    (node) => (ts.isBlock(node) || ts.isSourceFile(node)) && nodesOf(node).some(declared),
  );
  return scope && nodesOf(scope).find(declared).initializer;
}

/** Each way that it can read, with … for what is filled in. Empty if it is made elsewhere. */
function readingsOf(node) {
  if (!node) return [];
  if (ts.isStringLiteralLike(node)) return [node.text];
  if (ts.isIdentifier(node)) return readingsOf(valueOf(node));
  if (ts.isConditionalExpression(node)) return [node.whenTrue, node.whenFalse].flatMap(readingsOf);
  if (!ts.isTemplateExpression(node)) return [];
  return node.templateSpans.reduce(
    (openings, { expression, literal }) => {
      const fillings = readingsOf(expression);
      return openings.flatMap((opening) =>
        (fillings.length > 0 ? fillings : ['…']).map((filling) => opening + filling + literal.text),
      );
    },
    [node.head.text],
  );
}

const messagesIn = (source) =>
  nodesOf(ts.createSourceFile('', source, ts.ScriptTarget.Latest, true))
    .filter((node) => ts.isCallExpression(node) || ts.isNewExpression(node))
    .filter(({ expression }) => Object.hasOwn(MESSAGE_AT, expression.getText()))
    .flatMap((call) => readingsOf(call.arguments[MESSAGE_AT[call.expression.getText()]]));

it('every refusal that the server words names a next step', () => {
  const root = fileURLToPath(new URL('../../server/src', import.meta.url));
  const messages = readdirSync(root, { recursive: true, encoding: 'utf8' })
    .filter((file) => /(?<!\.test)\.ts$/.test(file))
    .map((file) => readFileSync(join(root, file), 'utf8'))
    .filter((source) => source.includes('Refusal') || source.includes("/refusal'"))
    .flatMap(messagesIn);

  expect(messages.length).toBeGreaterThan(80);
  expect(messages.filter((message) => !NEXT_STEP.test(message)).sort()).toEqual(WITHOUT_A_STEP);
});
