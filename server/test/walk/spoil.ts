// Spoils a good input. A `bad` result must be refused; an odd one may be taken, but not mishandled.
import { ChargeDetails } from '@money-transfer/core/partners/issuer';
import fc from 'fast-check';
import { BODY_LIMIT_BYTES } from '../../src/platform/http/errors';
import { fieldsOf, optionsOf, withField } from './calls';
import { isForm, Raw } from './send';

const nested = (depth, [open, close] = ['[', ']']) =>
  new Raw(`${open.repeat(depth)}0${close.repeat(depth)}`);

const OF_TYPE = {
  null: null,
  boolean: true,
  number: 1.5,
  string: 'x',
  array: [[]],
  object: { a: {} },
};
const UNREADABLE = ['\0', 'a\0b', '\ud800', 'a\udc00b'];

const ODD_TEXT = [
  ...[
    '',
    ' ',
    '\u200b',
    '\u202e',
    '\r\n',
    'ﷺ'.repeat(90),
    '🙏'.repeat(90),
    `e${'\u0301'.repeat(500)}`,
  ],
  ...["'", '"', '\\', '\\u0000', '%', '_', '.', '..', '<b>', '$1', '{a,b}', 'null', '０８０３'],
  ...['__proto__', 'constructor', 'toString', '9'.repeat(400), 'x'.repeat(128), 'x'.repeat(4_000)],
  ...[
    '0000-01-01',
    '9999-12-31',
    '2027-02-30',
    '0000-01-01T00:00:00+23:59',
    '9999-12-31T23:59:59-23:59',
  ],
  ...['00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF'],
  ...['0', '99999999999999'].map((timeMs) => `${timeMs}_00000000-0000-0000-0000-000000000000`),
  '9'.repeat(15),
];
const ODD_NUMBERS = [0, -1, 2 ** 31, -(2 ** 31) - 1, 10 ** 11, 2 ** 53 - 1, 2 ** 53, 1e21].concat(
  ['-0', '1e999', '1e-999'].map((text) => new Raw(text)),
);
const ODD_ENCODINGS = ['%', '%zz', '%C0%AF', '%FF%FE'].map((text) => new Raw(text));

const typesOf = (schema) =>
  optionsOf(schema).map(({ type }) => (type === 'integer' ? 'number' : type));
const shown = (value) => String(JSON.stringify(value?.text ?? value)).slice(0, 40);

function* spoiledValues(call, { path, schema, required, value }) {
  const types = typesOf(schema);
  const isJson = path[0] === 'body' && !isForm(call);
  const isFromPartner = call.credential === 'signature';
  // What cannot be read of a charge's details is left out, so that it holds up no purchase.
  const mayDrop = isFromPartner && path[1] in ChargeDetails.shape;

  yield [undefined, required && path[0] !== 'params' && !mayDrop];
  for (const [type, other] of Object.entries(OF_TYPE))
    yield [other, isJson && !types.includes(type) && !mayDrop];
  yield [nested(50), isJson];
  yield ['x'.repeat(BODY_LIMIT_BYTES), true];
  // A partner's words are tidied rather than refused, and a pasted message is only searched.
  const mayTidy = isFromPartner || ['text', 'q'].includes(path.at(-1));
  for (const text of UNREADABLE) yield [text, isJson && !mayTidy];
  if (typeof value === 'string') yield [`${value}\0`, !mayTidy];
  if (Array.isArray(value))
    yield* [
      [[], false],
      [Array(101).fill(value[0]), true],
    ];
  if (!isJson) yield* [...ODD_ENCODINGS, [value, value]].map((odd) => [odd, false]);
  if (types.includes('string')) yield* ODD_TEXT.map((odd) => [odd, false]);
  if (types.includes('number')) yield* ODD_NUMBERS.map((odd) => [odd, false]);
}

function* spoiledBodies(call) {
  const extra = (value) => (input) => ({ ...input, body: { ...input.body, extra: value } });
  const bytes = (content) => (input) => ({ ...input, bytes: Buffer.from(content) });
  yield ['one byte too many', bytes(' '.repeat(BODY_LIMIT_BYTES + 1))];
  yield ['a large unknown field', extra('x'.repeat(BODY_LIMIT_BYTES))];
  if (isForm(call)) return;

  yield ['deep arrays', extra(nested(15_000))];
  yield ['deep objects', extra(nested(5_000, ['{"a":', '}']))];
  for (const text of ['{', '{"a":1}}', '{"a":"\0"}', 'NaN', '<a/>', '['.repeat(30_000)]) {
    yield [shown(text), bytes(text)];
  }
  if (call.checks.body) for (const text of ['null', '[]', '"a"', '7']) yield [text, bytes(text)];
  if (call.credential === 'signature') return;
  yield ['bytes that are not UTF-8', bytes([0x7b, 0x22, 0xff, 0xfe, 0x22])];
  yield ['a prototype', extra(new Raw('{"__proto__":{"a":1}}'))];
  yield ['XML', (input) => ({ ...input, contentType: 'application/xml' })];
}

const ANYTHING = fc.oneof(
  fc.jsonValue({ maxDepth: 3 }),
  fc.string({ unit: 'binary' }),
  fc.string({ unit: 'grapheme', size: 'medium' }),
  fc.maxSafeInteger(),
  fc.date({ noInvalidDate: true }).map((date) => date.toISOString()),
);

/**
 * Every bad way, up to `oddCount` odd ones and a quarter as many random ones. Each has a `label`,
 * says if it is `bad`, and `spoil`s a fresh good input.
 */
export function waysToSpoil(call, example, { seed, oddCount }) {
  const fields = fieldsOf(call.schema, example).filter(({ path }) => path.length > 1);
  const atField = ({ path }, value, bad) => ({
    label: `${path.join('.')} = ${shown(value)}`,
    bad,
    spoil: (input) => withField(input, path, value),
  });

  const ways = fields.flatMap((field) =>
    [...spoiledValues(call, field)].map(([value, bad]) => atField(field, value, bad)),
  );
  if (call.method !== 'GET') {
    ways.push(...[...spoiledBodies(call)].map(([label, spoil]) => ({ label, spoil, bad: true })));
  }
  const longQuery = (input) => ({ ...input, query: { extra: 'x'.repeat(17_000) } });
  ways.push({ label: 'a long address', bad: true, spoil: longQuery });
  if (fields.length === 0) return ways;

  const odd = ways.filter(({ bad }) => !bad);
  const length = Math.min(oddCount, odd.length);
  const someOdd = fc.shuffledSubarray(odd, { minLength: length, maxLength: length });
  const random = fc.tuple(fc.constantFrom(...fields), ANYTHING);
  return [
    ...ways.filter(({ bad }) => bad),
    ...fc.sample(someOdd, { seed, numRuns: 1 })[0],
    ...fc
      .sample(random, { seed, numRuns: Math.ceil(oddCount / 4) })
      .map(([field, value]) => atField(field, value, false)),
  ];
}
