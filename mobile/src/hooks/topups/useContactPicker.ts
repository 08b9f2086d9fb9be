import { formatPhone, readPhone } from '@money-transfer/core/people/phone';
import { useState } from 'react';
import type { Choice } from '../../components/forms/choice';
import type { ContactPick } from '../../platform/contact-pick';
import { pickContact } from '../../platform/contacts';

const NOTES = {
  cancelled: undefined,
  denied: "Contacts are off for this app. Type the number, or allow them in your phone's settings.",
  unavailable: 'Contacts cannot be opened here. Type the number instead.',
};

export interface ContactPicker {
  open(): Promise<void>;
  /** Why the last try gave no number. */
  note?: string;
  /** A contact with several numbers, waiting for the user to choose one. */
  several?: { name: string; choices: Choice<string>[] };
  dismiss(): void;
}

export function useContactPicker(onPick: (phone: string, name: string) => void): ContactPicker {
  const [state, setState] = useState<Pick<ContactPicker, 'note' | 'several'>>({});

  async function open(): Promise<void> {
    const pick = await pickContact().catch((): ContactPick => ({ outcome: 'unavailable' }));
    if (pick.outcome !== 'picked') return setState({ note: NOTES[pick.outcome] });

    // An address book often holds one number twice, written in two ways.
    const byPhone = new Map<string, Choice<string>>();
    for (const { number, label } of pick.numbers) {
      const phone = readPhone(number);
      if (!phone.ok || byPhone.has(phone.value)) continue;
      byPhone.set(phone.value, {
        value: phone.value,
        label: formatPhone(phone.value),
        detail: label,
      });
    }
    const choices = [...byPhone.values()];
    const [first] = choices;
    if (!first) return setState({ note: 'That contact has no Nigerian mobile number.' });
    if (choices.length > 1) return setState({ several: { name: pick.name, choices } });
    setState({});
    onPick(first.value, pick.name);
  }

  return { ...state, open, dismiss: () => setState({}) };
}
