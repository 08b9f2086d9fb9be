import { Contact, requestPermissionsAsync } from 'expo-contacts';
import type { ContactPick } from './contact-pick';
import { leaveForSystemPrompt } from './systemPrompt';

/** The picker gives only an id, and reading the numbers behind it needs the permission. */
export async function pickContact(): Promise<ContactPick> {
  const { granted } = await leaveForSystemPrompt(requestPermissionsAsync);
  if (!granted) return { outcome: 'denied' };

  const contact = await leaveForSystemPrompt(() => Contact.presentPicker());
  if (!contact) return { outcome: 'cancelled' };
  const [name, phones] = await Promise.all([contact.getFullName(), contact.getPhones()]);
  const numbers = phones.flatMap(({ number, label }) => (number ? { number, label } : []));
  return { outcome: 'picked', name, numbers };
}
