// Finds views as a screen reader would, by role and label, and sends them a phone's own events.
import { setTimeout as sleep } from 'node:timers/promises';
import { flatten, type View, type Views } from './stand-ins/views';

const PATIENCE_MS = 60_000;
/** A form shows the message of whatever its request threw. */
const ENGINE_ERROR = /is not (a function|defined)/;

const isSpoken = ({ props }: View) =>
  !props.accessibilityElementsHidden &&
  props.importantForAccessibility !== 'no-hide-descendants' &&
  props.display !== 'none' &&
  props.visible !== false;

const textOf = (view: View) =>
  flatten([view], isSpoken)
    .map(({ name, props }) => (name === 'RCTRawText' ? props.text : ''))
    .join('');

const labelOf = (view: View) => String(view.props.accessibilityLabel ?? textOf(view));

const roleOf = ({ name, props }: View) =>
  name.includes('TextInput') ? 'textbox' : (props.role ?? props.accessibilityRole);

export function screenOf({ roots, send }: Views, faults: string[]) {
  const spoken = () => flatten(roots(), isSpoken);

  /** Gives up at once when the app has had a fault. */
  async function waitFor<Found>(what: string, look: () => Found | undefined): Promise<Found> {
    for (const deadlineMs = Date.now() + PATIENCE_MS; Date.now() < deadlineMs;) {
      await sleep(20);
      faults.push(
        ...roots()
          .map(textOf)
          .filter((text) => ENGINE_ERROR.test(text)),
      );
      if (faults.length > 0) throw new Error(`The app failed:\n${faults.join('\n')}`);
      const found = look();
      if (found) return found;
    }
    const showing = spoken().flatMap((view) =>
      roleOf(view) || view.name === 'RCTText' ? `${roleOf(view) ?? 'text'}: ${labelOf(view)}` : [],
    );
    throw new Error(`Gave up waiting for ${what}. On screen:\n${showing.join('\n')}`);
  }

  /** A sheet comes last in the tree, so its button wins over one of the same name beneath it. */
  const find = (role: string, label: string | RegExp) =>
    waitFor(`the ${role} ${label}`, () =>
      spoken().findLast(
        (view) =>
          roleOf(view) === role &&
          !view.props.accessibilityState?.disabled &&
          (typeof label === 'string' ? labelOf(view) === label : label.test(labelOf(view))),
      ),
    );

  async function tap(role: string, label: string | RegExp) {
    const view = await find(role, label);
    const touch = { identifier: 0, target: view.tag, pageX: 1, pageY: 1, timestamp: Date.now() };
    send(view, 'topTouchStart', { ...touch, touches: [touch], changedTouches: [touch] });
    send(view, 'topTouchEnd', { ...touch, touches: [], changedTouches: [touch] });
  }

  async function press(...labels: string[]) {
    for (const label of labels) await tap('button', label);
  }

  return {
    waitFor,
    find,
    tap,
    press,
    enterPin: (pin: string) => press(...pin),
    read: (text: string) =>
      waitFor(text, () => spoken().find((view) => labelOf(view).includes(text))),
    async fill(label: string, text: string) {
      const view = await find('textbox', label);
      send(view, 'topChange', { text, eventCount: Number(view.props.mostRecentEventCount) + 1 });
    },
  };
}
