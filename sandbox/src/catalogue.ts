import type { Offer } from '@money-transfer/core/partners/catalogue';
import type { App } from './http';
import type { Notices } from './notices/notices';

export interface Catalogue {
  /** Adds a shelf, which is asked for its offers each time the catalogue is fetched. */
  add(shelf: () => Offer[]): void;
  /** Tells the server to fetch the catalogue again, and waits until it has acknowledged. */
  announceChange(): Promise<void>;
}

export function serveCatalogue(app: App, notices: Notices): Catalogue {
  const shelves: (() => Offer[])[] = [];
  app.get('/biller/catalogue', () => ({ offers: shelves.flatMap((shelf) => shelf()) }));
  return {
    add: (shelf) => void shelves.push(shelf),
    announceChange: () => notices.deliver('biller', { type: 'catalogue_changed' }),
  };
}
