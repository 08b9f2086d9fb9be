import { control, onSubmit, tell, watch } from '/assets/tools.js';

const form = document.querySelector('#database-faults');
const { state } = form.elements;

watch('/control/database', (answer) => (state.value = answer.state));

state.addEventListener('change', () =>
  control('/control/database', { state: state.value }).then(
    () => tell(form, `The database ${state.selectedOptions[0].text.toLowerCase()}.`),
    (error) => tell(form, error.message, 'negative'),
  ),
);

onSubmit(form, async ({ connections }) => {
  await control('/control/database/cut', { connections });
  return 'Cut, with no word to either end. The server should notice within seconds.';
});
