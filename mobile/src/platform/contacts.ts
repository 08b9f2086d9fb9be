// The newer picker gives only an id, and reading the numbers behind it needs the permission on iOS too.
import { presentContactPickerAsync, requestPermissionsAsync } from 'expo-contacts/legacy';
import { Platform } from 'react-native';
import type { ContactPick } from './contact-pick';
import { leaveForSystemPrompt } from './systemPrompt';

/** iOS hands over the one contact that was chosen. Android reads it from the address book. */
export async function pickContact(): Promise<ContactPick> {
  if (Platform.OS === 'android') {
    const { granted } = await leaveForSystemPrompt(requestPermissionsAsync);
    if (!granted) return { outcome: 'denied' };
  }

  const contact = await leaveForSystemPrompt(presentContactPickerAsync);
  if (!contact) return { outcome: 'cancelled' };
  const { name, firstName, lastName, company, phoneNumbers = [] } = contact;
  return {
    outcome: 'picked',
    // iOS gives the parts of a name and never the whole.
    name: name || [firstName, lastName].filter(Boolean).join(' ') || (company ?? ''),
    numbers: phoneNumbers.flatMap(({ number, label }) => (number ? { number, label } : [])),
  };
}
