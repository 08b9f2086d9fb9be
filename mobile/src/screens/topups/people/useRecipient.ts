import { guessNetwork, NETWORK_NAMES, type Network } from '@money-transfer/core/top-ups/networks';
import { formatPhone, readPhone } from '@money-transfer/core/people/phone';
import { withoutSeparators } from '@money-transfer/core/common/reading';
import { useState } from 'react';
import { notify } from '../../../components/feedback/notices';
import { saveNumber } from '../../../services/topups/top-ups';
import { useSavedNumbers } from '../../../hooks/topups/useSavedNumbers';
import { useHabits, useSavedChange } from '../../../hooks/topups/useTopUps';

export interface Recipient {
  text: string;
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
  /** Stores a corrected network. Call it when the user goes on, since tiles are also for browsing. */
  remember(): void;
}

interface Entry {
  /** Undefined until the user replaces their own number. */
  text?: string;
  contactName?: string;
  chosen?: Network;
  checked?: boolean;
}

/** Long enough to be a whole number in any of the forms that people type. */
const LONGEST_NUMBER_DIGITS = 15;

/** The number and network of a top-up. */
export function useRecipient({ startBlank = false } = {}): Recipient {
  const book = useSavedNumbers();
  const recent = useHabits().data?.recent;
  const correction = useSavedChange(saveNumber);
  const [entry, setEntry] = useState<Entry>(startBlank ? { text: '' } : {});

  const text = entry.text ?? formatPhone(book.ownPhone ?? '');
  const reading = readPhone(text);
  const phone = reading.ok ? reading.value : undefined;
  const digits = withoutSeparators(text);
  const byPrefix = guessNetwork(phone ?? digits.replace(/^(\+?234)?0?/, '0'));
  const known =
    book.saved.get(phone ?? '')?.network ??
    recent?.find((topUp) => topUp.phone === phone && !topUp.pending && !topUp.removed)?.network ??
    byPrefix;
  const network = entry.chosen ?? known;
  const isMistake = entry.checked || digits.length > LONGEST_NUMBER_DIGITS;

  function networkHint(): string | undefined {
    if (!phone) return undefined;
    if (!network) return 'We do not know this prefix. Choose its network.';
    if (!byPrefix || network === byPrefix) return undefined;
    const memory = network === known ? 'You set it to' : 'If you go on, we will remember it as';
    return `This looks like a number from ${NETWORK_NAMES[byPrefix]}. ${memory} ${NETWORK_NAMES[network]}.`;
  }

  return {
    text,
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
        // A choice belongs to the number that it was made for, or to the one still being typed.
        chosen: !phone || (next.ok && next.value === phone) ? entry.chosen : undefined,
      });
    },
    chooseNetwork: (chosen) => setEntry({ ...entry, chosen }),
    check() {
      setEntry((current) => ({ ...current, checked: true }));
      return phone && network ? { phone, network } : undefined;
    },
    remember() {
      if (!phone || !network || network === known) return;
      correction.mutate(
        { phone, network },
        { onError: ({ message }) => notify.warning('The network was not remembered', message) },
      );
    },
  };
}
