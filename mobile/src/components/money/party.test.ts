import { partyOf } from './party';

const MUM = '+2348035550101';
const book = { saved: new Map([[MUM, { name: 'Mum' }]]), labelOf: () => 'Mum' };
const party = (type, counterparty, detail = {}) => partyOf({ type, counterparty, detail }, book);

test('a saved line leads with its name, and wears its network on the corner', () => {
  expect(party('data', { name: MUM, phone: MUM, network: 'mtn' })).toEqual({
    name: 'Mum',
    what: 'Data',
    mark: { name: 'Mum', corner: { name: 'mtn', icon: 'wifi' } },
  });
});

test.each([
  ['reversal', { refundOf: 'transfer' }, /^Refund/],
  ['recovery', { recoveryOf: 'credit' }, /^Correction/],
])("a %s leads with our words, and never has the other party's mark", (type, detail, words) => {
  const { name, mark } = party(type, { name: 'BOLA ADE' }, detail);
  expect(name).toMatch(words);
  expect(mark.name).toBeUndefined();
});
