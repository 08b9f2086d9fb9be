import { control, naira, onSubmit, tell, watch } from '/assets/tools.js';

const PURCHASES = '/control/shop/purchases';
const ASK_AGAIN_MS = 500;
const DONE = {
  capture: 'Captured.',
  raise: 'The hold is raised.',
  void: 'Voided.',
  refund: 'Refunded.',
  renew: 'Renewed.',
  expire: 'The hold expired.',
  close: 'The card is closed.',
};

const checkout = document.querySelector('#shop-checkout');
const codeForm = document.querySelector('#shop-code');
const followUp = document.querySelector('#shop-follow-up');
const chosen = followUp.elements.authorisationId;
const inWords = (reason) => reason.replaceAll('_', ' ');
let purchases = [];
/** The 3-D Secure challenge that the checkout is waiting on. */
let awaitedId;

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

async function report({ approved, reason }, success) {
  showPurchases(await control(PURCHASES));
  if (!approved) throw new Error(`Declined: ${inWords(reason)}.`);
  return success;
}

/** Goes on with the payment once the holder has answered, unless another has been started. */
async function resume(challengeId) {
  if (challengeId !== awaitedId) return;
  try {
    const outcome = await control('/control/shop/resume', { challengeId });
    if (outcome.challengeId) return void setTimeout(resume, ASK_AGAIN_MS, challengeId);
    tell(checkout, await report(outcome, 'Approved.'));
  } catch (error) {
    tell(checkout, error.message, 'negative');
  }
  codeForm.hidden = true;
}

watch(PURCHASES, showPurchases);
chosen.addEventListener('change', showStanding);

onSubmit(checkout, async (fields) => {
  const outcome = await control('/control/shop/pay', fields);
  awaitedId = outcome.challengeId;
  codeForm.reset();
  codeForm.hidden = !awaitedId || fields.secure !== 'code';
  if (!awaitedId) return report(outcome, 'Approved.');
  setTimeout(resume, ASK_AGAIN_MS, awaitedId);
  return 'Waiting for you in the app.';
});
onSubmit(codeForm, async (fields) => {
  await control(`/control/card/challenges/${awaitedId}`, fields);
});
onSubmit(followUp, async (fields) =>
  report(await control('/control/shop/follow-up', fields), DONE[fields.action]),
);
