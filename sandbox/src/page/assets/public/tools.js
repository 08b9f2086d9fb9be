// What the page and its panels share.
const REFRESH_MS = 1000;

/** Calls a control: a GET without a body, a POST with one. A refusal throws, with its `field`. */
export async function control(path, body) {
  const request = body && {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  };
  const response = await fetch(path, request).catch(() => {
    throw new Error('The sandbox is not answering. Is the demo still running?');
  });
  const answer = await response.json();
  if (!response.ok) throw Object.assign(new Error(answer.message), { field: answer.field });
  return answer;
}

/** Strings among the children become text, never markup. */
export function element(tag, properties = {}, ...children) {
  const node = Object.assign(document.createElement(tag), properties);
  node.append(...children.filter(Boolean));
  return node;
}

const NAIRA = new Intl.NumberFormat('en-NG', { style: 'currency', currency: 'NGN' });

export const naira = (amountKobo) => NAIRA.format(amountKobo / 100);

/** Writes to the `<output>` that is nearest to a node. */
export function tell(node, message, tone = 'positive') {
  const output = node.closest(':has(output)').querySelector('output');
  Object.assign(output, { value: message, className: tone });
}

function showProblem(form, { field, message }) {
  const input = field && form.elements.namedItem(field);
  if (!input) return tell(form, message, 'negative');
  const id = `${form.id}-problem`;
  input.closest('label').after(element('p', { id, className: 'problem', role: 'alert' }, message));
  input.setAttribute('aria-invalid', 'true');
  input.setAttribute('aria-describedby', id);
  input.focus();
}

/**
 * Runs `action(fields, button)` when a form is sent. The sentence that it gives back goes to the
 * form's `<output>`, and a refusal goes beneath the field at fault.
 */
export function onSubmit(form, action) {
  form.addEventListener('submit', async (event) => {
    event.preventDefault();
    if (form.ariaBusy) return;
    const fields = Object.fromEntries(new FormData(form, event.submitter));
    form.querySelector('.problem')?.remove();
    form.querySelector('[aria-invalid]')?.removeAttribute('aria-invalid');
    form.ariaBusy = 'true';
    tell(form, '');
    try {
      tell(form, (await action(fields, event.submitter)) ?? '');
    } catch (error) {
      showProblem(form, error);
    } finally {
      form.ariaBusy = null;
    }
  });
}

/** Moves a switch, which gains the position if only a control offers it. */
export function showPosition(select, position) {
  if (![...select.options].some((option) => option.value === String(position))) {
    select.add(new Option(position, position));
  }
  select.value = position;
  select.classList.toggle('changed', select.selectedIndex > 0);
}

/** Asks a control every second, and calls `show` when its answer has changed. */
export function watch(path, show) {
  let shown;
  async function refresh() {
    const answer = await control(typeof path === 'function' ? path() : path).catch(() => null);
    document.querySelector('#disconnected').hidden = answer !== null;
    if (answer && JSON.stringify(answer) !== shown) {
      shown = JSON.stringify(answer);
      show(answer);
    }
    setTimeout(refresh, REFRESH_MS);
  }
  refresh();
}

/** Keeps a `<ul>` filled from a control's `items`. Its `data-empty` shows while there are none. */
export function showList(list, path, drawItem) {
  watch(path, ({ items }) => list.replaceChildren(...items.map(drawItem)));
}

/** One item of a list: a title above its details, with buttons at the side. */
export const listRow = (title, details, ...buttons) =>
  element(
    'li',
    { className: 'row' },
    element(
      'div',
      { className: 'grow' },
      element('strong', {}, title),
      element('div', { className: 'meta' }, details),
    ),
    ...buttons,
  );

/** A button for a list's row. The outcome of `action` goes to the nearest `<output>`. */
export function actionButton(label, action) {
  const button = element('button', { type: 'button', className: 'quiet' }, label);
  button.addEventListener('click', async () => {
    // The row may be gone by the time the action ends.
    const panel = button.closest(':has(output)');
    button.disabled = true;
    try {
      tell(panel, (await action()) ?? '');
    } catch (error) {
      tell(panel, error.message, 'negative');
    } finally {
      button.disabled = false;
    }
  });
  return button;
}
