import { actionButton, control, listRow, naira, showList } from '/assets/tools.js';

showList(document.querySelector('#dispute-list'), '/control/disputes', (dispute) => {
  const { clearingId, amountKobo, reason } = dispute;
  const decide = (label, status) =>
    actionButton(label, async () => {
      await control('/control/disputes/decide', { clearingId, status });
      return `The server was told that the dispute is ${status}.`;
    });
  return listRow(
    naira(amountKobo),
    reason.replaceAll('_', ' '),
    decide('Cardholder wins', 'won'),
    decide('Merchant wins', 'lost'),
  );
});
