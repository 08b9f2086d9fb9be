import { control, onSubmit, showPosition, tell, watch } from '/assets/tools.js';

const form = document.querySelector('#traffic-shape');
const { partner } = form.elements;
const path = () => `/control/traffic?partner=${partner.value}`;

function show(report) {
  for (const select of form.querySelectorAll('select:not([name=partner])')) {
    showPosition(select, report[select.name]);
  }
  const { taken, refused, mostOpen } = report;
  document.querySelector('#traffic-counts').textContent =
    `Calls since the last change: ${taken} taken, ${refused} refused, at most ${mostOpen} at once.`;
}

watch(path, show);
form.addEventListener('change', ({ target }) => {
  const value = 'json' in target.dataset ? JSON.parse(target.value) : target.value;
  const answer =
    target === partner
      ? control(path())
      : control('/control/traffic', { partner: partner.value, [target.name]: value });
  answer.then(show, (error) => tell(form, error.message, 'negative'));
});
onSubmit(form, async () => {
  await control('/control/traffic/reset', {});
  show(await control(path()));
  return 'Every partner answers at once, with no limit.';
});
