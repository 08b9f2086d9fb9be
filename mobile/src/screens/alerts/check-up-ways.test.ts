import { diagnose } from './check-up-ways';

const alertWith = (push, sms) => ({
  delivered: true,
  delivery: {
    acknowledgedAt: 'now',
    push: push && { outcome: push },
    sms: sms && { outcome: sms },
  },
});

test.each([
  ['delivered', 'retrying', false, /by push/],
  ['accepted', 'sent', true, /by push/],
  ['accepted', 'sent', false, /by SMS only.*after 30 seconds/],
  ['feed', 'sent', false, /by SMS only.*after 30 seconds/],
  ['no_token', 'sent', false, /by SMS only.*at once/],
  ['accepted', 'retrying', false, /not being reached/],
  ['refused', 'abandoned', false, /not being reached/],
  [null, 'sent', false, /On its way/],
  ['feed', null, false, /On its way/],
])('push %s, SMS %s and the push seen here: %s', (push, sms, wasSeen, words) => {
  const { title, message } = diagnose(alertWith(push, sms), wasSeen).verdict;
  expect(`${title}. ${message}`).toMatch(words);
});

test('an SMS that the network could not deliver reaches nobody', () => {
  const alert = alertWith('feed', 'sent');
  alert.delivery.sms.report = { status: 'failed' };
  expect(diagnose(alert, false).verdict.title).toMatch(/not being reached/);
});
