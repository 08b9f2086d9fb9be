import { control, showPosition, tell, watch } from '/assets/tools.js';

const form = document.querySelector('#odd-lists');

function show(counts) {
  for (const [list, count] of Object.entries(counts)) {
    showPosition(form.elements[list], count > 0 ? 'odd' : 'clean');
  }
}

watch('/control/odd-items', show);
form.addEventListener('change', ({ target }) => {
  const items = target.value === 'clean' ? [] : undefined;
  control('/control/odd-items', { list: target.name, items }).then(show, (error) =>
    tell(form, error.message, 'negative'),
  );
});
