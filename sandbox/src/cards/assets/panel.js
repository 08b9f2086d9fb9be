import { control, naira, onSubmit, watch } from '/assets/tools.js';

const PURCHASES = '/control/shop/purchases';
const DONE = {
  capture: 'Captured.',
  void: 'Voided.',
  refund: 'Refunded.',
  renew: 'Renewed.',
  expire: 'The hold expired.',
  close: 'The card is closed.',
};

const followUp = document.querySelector('#shop-follow-up');
const chosen = followUp.elements.authorisationId;
const inWords = (reason) => reason.replaceAll('_', ' ');
let purchases = [];

function showStanding() {
  const purchase = purchases.find(({ authorisationId }) => authorisationId === chosen.value);
  if (!purchase) return;
  const { heldKobo, capturedKobo, refundedKobo } = purchase;
  document.querySelector('#shop-standing').textContent =
    `Held ${naira(heldKobo)} · captured ${naira(capturedKobo)} · refunded ${naira(refundedKobo)}`;
}

function showPurchases({ items }) {
  const isNewestKnown = items[0]?.authorisationId === purchases[0]?.authorisationId;
  const keptId = isNewestKnown ? chosen.value : items[0].authorisationId;
  purchases = items;
  followUp.hidden = items.length === 0;
  chosen.replaceChildren(
    ...items.map(({ authorisationId, amountKobo, merchant, reason }) => {
      const label = `${naira(amountKobo)} at ${merchant}${reason ? ' (declined)' : ''}`;
      return new Option(label, authorisationId, false, authorisationId === keptId);
    }),
  );
  showStanding();
}

async function send(path, fields, success) {
  const { approved, reason } = await control(path, fields);
  showPurchases(await control(PURCHASES));
  if (!approved) throw new Error(`Declined: ${inWords(reason)}.`);
  return success;
}

watch(PURCHASES, showPurchases);
chosen.addEventListener('change', showStanding);
onSubmit(document.querySelector('#shop-checkout'), (fields) =>
  send('/control/shop/pay', fields, 'Approved.'),
);
onSubmit(followUp, (fields) => send('/control/shop/follow-up', fields, DONE[fields.action]));
