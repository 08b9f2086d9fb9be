import { dayRows, whenOf } from './days';

const TODAY = '2027-03-01';

test('days turn at midnight in Lagos', () => {
  const items = [
    '2027-02-28T23:00:00Z',
    '2027-02-28T22:59:59Z',
    '2027-02-27T23:00:00Z',
    '2027-02-27T22:00:00Z',
  ].map((createdAt, id) => ({ id: `${id}`, createdAt }));
  expect(dayRows(items, TODAY)).toMatchObject([
    { label: 'Today', isOldest: false },
    { key: '0', isFirst: true, isLast: true },
    { label: 'Yesterday', isOldest: false },
    { key: '1', isFirst: true, isLast: false },
    { key: '2', isFirst: false, isLast: true },
    { label: '27 Feb 2027', isOldest: true },
    { key: '3' },
  ]);
  expect(items.map(({ createdAt }) => whenOf(createdAt, TODAY))).toEqual([
    '12:00 am',
    'Yesterday',
    'Yesterday',
    '27 Feb 2027',
  ]);
});
