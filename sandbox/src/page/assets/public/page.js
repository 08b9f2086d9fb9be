import {
  actionButton,
  control,
  element,
  listRow,
  naira,
  onSubmit,
  showList,
  showPosition,
  tell,
  watch,
} from './tools.js';

const find = (selector) => document.querySelector(selector);
const span = (className, text) => element('span', { className }, text);
const localPhone = (phone) => phone.replace(/^\+234(\d{3})(\d{3})(\d{4})$/, '0$1 $2 $3');
const TIME = new Intl.DateTimeFormat('en-NG', { timeStyle: 'medium' });

watch('/control/demo', ({ serverUrl, agent, agentCode }) => {
  if (!serverUrl) return;
  find('#app').src ||= `${serverUrl}/app/`;
  for (const link of document.querySelectorAll('[data-path]')) {
    link.href = serverUrl + link.dataset.path;
  }
  find('#agent').hidden = !agent;
  find('#agent-email').textContent = agent?.email;
  find('#agent-password').textContent = agent?.password;
  find('#agent-code').textContent = agentCode;
});

showList(find('#messages'), '/control/messages', ({ channel, phone, receivedAt, text }) =>
  element(
    'li',
    {},
    element(
      'div',
      { className: 'meta' },
      span('pill', channel === 'sms' ? 'SMS' : 'Push'),
      span('grow', `to ${localPhone(phone)}`),
      element('time', { dateTime: receivedAt }, TIME.format(new Date(receivedAt))),
    ),
    element('p', {}, text),
  ),
);

const credit = find('#credit');
const accountField = credit.elements.accountNumber;
let suggestedNumber = '';

watch('/control/accounts', ({ items }) => {
  find('#accounts').replaceChildren(
    ...items.map(({ accountNumber, accountName }) => {
      const onclick = () => (accountField.value = accountNumber);
      const properties = { type: 'button', className: 'quiet', onclick };
      return element('button', properties, span('name', accountName), accountNumber);
    }),
  );
  // The newest wallet is filled in, but never over a number that someone chose.
  if (accountField.value !== suggestedNumber) return;
  accountField.value = suggestedNumber = items[0]?.accountNumber ?? '';
});

onSubmit(credit, async (fields) => {
  const { amountKobo, accountNumber } = await control('/control/credit/typed', fields);
  return `Sent ${naira(amountKobo)} to ${accountNumber}.`;
});

const switches = find('#switches');

function showSwitches({ aimed, ...positions }) {
  for (const [name, position] of Object.entries(positions)) {
    showPosition(switches.elements[name], position);
  }
  find('#aimed').replaceChildren(
    ...aimed.map(({ payment, ...aim }) =>
      element('li', {}, `Only for ${Object.values(aim).join(', ')}: ${payment}`),
    ),
  );
}

watch('/control/switches', showSwitches);
switches.addEventListener('change', ({ target }) => {
  control('/control/switches', { [target.name]: target.value }).then(showSwitches, (error) =>
    tell(switches, error.message, 'negative'),
  );
});
onSubmit(switches, async () => showSwitches(await control('/control/switches/reset', {})));

showList(find('#orders'), '/control/orders/undecided', (order) => {
  const { transactionId, type, amountKobo, phone, code } = order;
  const recipient = phone
    ? localPhone(phone)
    : (order.accountNumber ?? order.meterNumber ?? order.smartcardNumber);
  const decide = (label, outcome) =>
    actionButton(label, async () => {
      await control('/control/notice', { transactionId, outcome });
      return `The server was told that the order ${outcome === 'failed' ? 'failed' : 'succeeded'}.`;
    });
  return listRow(
    `${naira(amountKobo)} ${type.replace('_', ' ')}`,
    [recipient, code].filter(Boolean).join(' · '),
    decide('Succeed', 'successful'),
    decide('Fail', 'failed'),
  );
});
