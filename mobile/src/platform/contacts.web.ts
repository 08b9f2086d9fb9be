import type { ContactPick } from './contact-pick';

/** The Contact Picker API, which only some phones' browsers have. */
interface ContactsManager {
  select(properties: ['name', 'tel']): Promise<{ name: string[]; tel: string[] }[]>;
}

export async function pickContact(): Promise<ContactPick> {
  const { contacts } = navigator as Navigator & { contacts?: ContactsManager };
  if (!contacts) return { outcome: 'unavailable' };

  const [contact] = await contacts.select(['name', 'tel']);
  if (!contact) return { outcome: 'cancelled' };
  const numbers = contact.tel.map((number) => ({ number }));
  return { outcome: 'picked', name: contact.name[0] ?? '', numbers };
}
