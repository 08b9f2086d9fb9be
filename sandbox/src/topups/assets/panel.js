import { control, element, naira, onSubmit, showPosition, tell, watch } from '/assets/tools.js';

const NETWORKS = { mtn: 'MTN', airtel: 'Airtel', glo: 'Glo', '9mobile': '9mobile' };
const CONDITIONS = {
  ok: 'Delivers',
  slow: 'Is slow',
  stuck: 'Sticks until you decide',
  failing: 'Fails',
  silent: 'Is silent, then cancels',
  reversing: 'Delivers, then reverses',
  no_float: 'Has no float',
};

const quirks = document.querySelector('#top-up-quirks');
quirks.querySelector('.fields').prepend(
  ...Object.entries(NETWORKS).map(([name, label]) => {
    const options = Object.entries(CONDITIONS).map(([value, text]) => new Option(text, value));
    return element('label', {}, label, element('select', { name }, ...options));
  }),
);

function showQuirks(positions) {
  for (const select of quirks.querySelectorAll('select')) {
    showPosition(select, positions[select.name]);
  }
}

watch('/control/top-ups', showQuirks);
quirks.addEventListener('change', ({ target }) => {
  control('/control/top-ups', { [target.name]: target.value }).then(showQuirks, (error) =>
    tell(quirks, error.message, 'negative'),
  );
});
onSubmit(quirks, async () => {
  await control('/control/top-ups/reset', {});
  return 'Every network works, and every bundle is back at its first price.';
});

const bundleForm = document.querySelector('#top-up-bundle');
const standing = ({ withdrawn, priceKobo }) => (withdrawn ? 'withdrawn' : naira(priceKobo));

watch('/control/bundles', ({ items }) => {
  const select = bundleForm.elements.code;
  const chosen = select.value;
  select.replaceChildren(
    ...items.map(
      (bundle) =>
        new Option(
          `${bundle.name}: ${standing(bundle)}`,
          bundle.code,
          false,
          bundle.code === chosen,
        ),
    ),
  );
});

onSubmit(bundleForm, async ({ code, price, action }) => {
  const change = action ? { withdrawn: action === 'withdraw' } : { price };
  const bundle = await control('/control/bundles', { code, ...change });
  return `${bundle.name} is now ${standing(bundle)}.`;
});
