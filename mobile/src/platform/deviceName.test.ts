import { deviceName } from './deviceName';

let mockModelName;
jest.mock('expo-device', () => ({
  get modelName() {
    return mockModelName;
  },
}));

test.each([
  [' TECNO  KG5 ', 'TECNO KG5'],
  [null, undefined],
  ['A'.repeat(41), undefined],
  ['itel\u0000', undefined],
])('a model called %j never stands in the way of a sign-in', (model, sent) => {
  mockModelName = model;
  expect(deviceName()).toBe(sent);
});
