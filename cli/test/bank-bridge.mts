// The least bank that funds a wallet: its callback is the transfer. It sends no money out.
import { startBridge, toKobo } from 'money-transfer/bridge';

let opened = 0;

await startBridge('bank', {
  placeOrder: async () => ({ code: 'declined' }),
  findOrder: async () => ({ code: 'not_found' }),
  banks: async () => ({ banks: [{ code: '000013', name: 'Trial Bank' }] }),
  nameEnquiry: async () => ({ code: 'no_such_account' }),
  openAccount: async ({ name }) => ({
    account: { accountNumber: String(9e9 + ++opened), accountName: name, bankName: 'Trial Bank' },
  }),
  async onCallback({ body }, { wallet }) {
    const { to, amount, ref } = JSON.parse(body.toString());
    await wallet.tell({
      type: 'credit',
      accountNumber: to,
      amountKobo: toKobo(amount),
      partnerRef: ref,
    });
  },
});
