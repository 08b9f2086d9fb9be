import { answerOf } from './answer';

const credit = (createdAt, fields = {}) => ({
  id: createdAt,
  amountKobo: 500_000,
  senderName: 'Bola',
  senderBank: null,
  createdAt: `2027-01-${createdAt}:00.000Z`,
  handover: null,
  ...fields,
});
const handover = (at, by = 'owner') => ({ handover: { at: `2027-01-${at}:00Z`, by, note: null } });
const real = {
  transaction: { amountKobo: 500_000, direction: 'in', status: 'successful', detail: {} },
};
const short = (at) => ({ fromSender: [credit(at, { amountKobo: 100 })], shortByKobo: 499_900 });

test.each([
  [{ credits: [credit('11T12:00')] }, 'Came earlier'],
  [{ ...real, verdict: 'genuine', credits: [credit('11T12:00')] }, 'Came earlier'],
  [{ ...real, verdict: 'genuine' }, 'Your own money'],
  [{ ...real, verdict: 'not_received' }, 'Not received'],
  [{ verdict: 'not_found', credits: [credit('11T13:29')] }, 'Not yet'],
  [{ credits: [credit('11T12:00')], ...short('11T13:29') }, 'Short by ₦4,999'],
  [
    { credits: [credit('11T13:10', handover('11T13:14'))], ...short('11T13:00') },
    'You handed over for this at 2:14 pm',
  ],
  [
    {
      ...real,
      verdict: 'altered',
      credits: [credit('09T13:10', handover('09T13:14', 'assistant'))],
    },
    'Your assistant handed over for this on 9 Jan 2027 at 2:14 pm',
  ],
])('case %# is not a new payment', (fields, title) => {
  const answer = answerOf({
    verdict: 'matches',
    claimedKobo: 500_000,
    transaction: null,
    credits: [],
    fromSender: [],
    checkedAt: '2027-01-11T13:30:00.000Z',
    ...fields,
  });
  expect(answer.title).toBe(title);
  expect(answer.kind).not.toBe('landed');
});
