import type { PushRequest } from '@money-transfer/core/partners/messaging';
import type { Clock } from '@money-transfer/core/common/time';
import type { z } from 'zod';
import type { Store } from '../store/store';

/** A push also has the fields of its request. */
export interface Message extends Partial<z.infer<typeof PushRequest>> {
  id: string;
  channel: 'sms' | 'push';
  phone: string;
  text: string;
  receivedAt: string;
}

/** What the phones got. Lists are newest first. */
export interface Inbox {
  /** Ignores an id that this phone or push token has had already. */
  receive(message: Omit<Message, 'receivedAt'>): void;
  of(phone: string): Message[];
  latest(): Message[];
}

const LATEST_COUNT = 50;

export function openInbox(store: Store, clock: Clock): Inbox {
  const saved = store.map<Message>('messages');
  const byPhone = new Map<string, Message[]>();
  const all: Message[] = [];

  function file(message: Message): void {
    const messages = byPhone.get(message.phone) ?? [];
    byPhone.set(message.phone, messages);
    messages.push(message);
    all.push(message);
  }

  for (const message of saved.values()) file(message);

  return {
    receive(fields) {
      const key = `${fields.id}/${fields.token ?? fields.channel}`;
      if (saved.has(key)) return;
      const message = { ...fields, receivedAt: clock.now().toISOString() };
      saved.set(key, message);
      file(message);
    },
    of: (phone) => byPhone.get(phone)?.toReversed() ?? [],
    latest: () => all.slice(-LATEST_COUNT).reverse(),
  };
}
