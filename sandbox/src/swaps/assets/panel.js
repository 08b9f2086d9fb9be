import { actionButton, control, listRow, naira, showList } from '/assets/tools.js';

const valueOf = (selector) => document.querySelector(selector).value.trim();

showList(document.querySelector('#swap-list'), '/control/swaps', (swap) => {
  const { id, network, senderPhone, airtimeKobo, awaitedKobo } = swap;
  return listRow(
    `${naira(airtimeKobo)} ${network.toUpperCase()}`,
    `${senderPhone} · ${naira(awaitedKobo)} to come`,
    actionButton('Confirm', async () => {
      const amount = valueOf('#swap-amount') || naira(awaitedKobo);
      const receipt = await control('/control/swaps/airtime/typed', {
        network,
        senderPhone,
        amount,
      });
      return `The server was told that ${naira(receipt.amountKobo)} of airtime arrived.`;
    }),
    actionButton('Reject', async () => {
      await control('/control/swaps/reject', { swapId: id, reason: valueOf('#swap-reason') });
      return 'The server was told that the swap is rejected.';
    }),
  );
});
