import { guessNetwork, NETWORK_NAMES, type Network } from '@money-transfer/core/top-ups/networks';
import { formatPhone, readPhone } from '@money-transfer/core/people/phone';
import { withoutSeparators } from '@money-transfer/core/common/reading';
import { digitsApart } from '@money-transfer/core/top-ups/guard';
import { useState } from 'react';
import { useSavedNumbers } from '../../../hooks/topups/useSavedNumbers';

export interface Recipient {
  text: string;
  /** Once the text is a whole number. */
  phone?: string;
  /** Whose number it is, when we know. */
  name?: string;
  network?: Network;
  phoneError?: string;
  networkError?: string;
  networkHint?: string;
  setText(text: string, contactName?: string): void;
  chooseNetwork(network: Network): void;
  /** Shows what is wrong, if anything is, and otherwise gives the recipient. */
  check(): { phone: string; network: Network } | undefined;
}

interface Entry {
  /** Undefined until the user replaces their own number. */
  text?: string;
  contactName?: string;
  /** With the number that it was made for, unless that was still being typed. */
  choice?: { network: Network; phone?: string };
  checked?: boolean;
}

/** Long enough to be a whole number in any of the forms that people type. */
const LONGEST_NUMBER_DIGITS = 15;
/** A number that differs by no more than this is the same one, with a slip put right. */
const SLIPPED_DIGITS = 2;

interface Start {
  startBlank?: boolean;
  /** In place of the user's own number. */
  startWith?: string;
  /** A line that is being changed, whose network stands as a choice. */
  editing?: { phone: string; network: Network };
}

/** The number and network of a top-up. A choice of network is kept only by its delivery. */
export function useRecipient({ startBlank, startWith, editing }: Start = {}): Recipient {
  const book = useSavedNumbers();
  const [entry, setEntry] = useState<Entry>(() => {
    if (editing) return { text: formatPhone(editing.phone), choice: editing };
    return startBlank ? { text: '' } : {};
  });

  const text = entry.text ?? formatPhone(startWith ?? book.ownPhone ?? '');
  const reading = readPhone(text);
  const phone = reading.ok ? reading.value : undefined;
  const digits = withoutSeparators(text);
  const byPrefix = guessNetwork(phone ?? digits.replace(/^(\+?234)?0?/, '0'));
  const kept = book.saved.get(phone ?? '')?.network;
  const known = kept ?? byPrefix;

  function standingChoice(): Entry['choice'] {
    const { choice } = entry;
    if (!choice || choice.phone === phone) return choice;
    // What is known of this number outranks a tap that was not made for it.
    if (kept) return undefined;
    if (!choice.phone) return choice;
    const isSameNumber = phone
      ? digitsApart(choice.phone, phone) <= SLIPPED_DIGITS
      : !byPrefix || byPrefix === guessNetwork(choice.phone);
    return isSameNumber ? choice : undefined;
  }
  const choice = standingChoice();
  const network = choice?.network ?? known;
  const isMistake = entry.checked || digits.length > LONGEST_NUMBER_DIGITS;

  function networkHint(): string | undefined {
    if (!phone) return undefined;
    if (!network) return 'We do not know this prefix. Choose its network.';
    const name = NETWORK_NAMES[network];
    if (kept && network !== kept)
      return `It is saved on ${NETWORK_NAMES[kept]}. If ${name} delivers, we will remember that.`;
    if (!byPrefix || network === byPrefix) return undefined;
    const memory = kept ? `It is saved on ${name}.` : `If ${name} delivers, we will remember that.`;
    return `This looks like a number from ${NETWORK_NAMES[byPrefix]}. ${memory}`;
  }

  return {
    text,
    phone,
    network,
    name: phone && (book.nameOf(phone) ?? entry.contactName),
    phoneError: isMistake && !reading.ok ? reading.message : undefined,
    networkError:
      entry.checked && phone && !network ? 'Choose the network of this number.' : undefined,
    networkHint: networkHint(),

    setText(typed, contactName) {
      const next = readPhone(typed);
      setEntry({
        text: next.ok ? formatPhone(next.value) : typed,
        contactName,
        choice: choice && { ...choice, phone: choice.phone ?? phone },
      });
    },
    chooseNetwork: (chosen) => setEntry({ ...entry, choice: { network: chosen, phone } }),
    check() {
      setEntry((current) => ({ ...current, checked: true }));
      return phone && network ? { phone, network } : undefined;
    },
  };
}
