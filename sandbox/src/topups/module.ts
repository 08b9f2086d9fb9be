import type { SandboxModule } from '../module';
import { playQuirks } from './quirks';
import { openShelf } from './shelf';

export const topups: SandboxModule = (context) => {
  const { app, orders, page } = context;
  const shelf = openShelf(context);
  const biller = playQuirks(context);

  orders.fulfilWith('airtime', biller.fulfil);
  orders.fulfilWith('data', (order) => {
    const bundle = shelf.find(order.productCode);
    const isOnSale = bundle?.priceKobo === order.amountKobo && !bundle.withdrawn;
    return isOnSale ? biller.fulfil(order) : { code: 'product_unavailable' };
  });

  app.post('/control/top-ups/reset', async () => {
    biller.reset();
    await shelf.reset();
    return {};
  });

  page.addPanel({
    name: 'top-ups',
    title: 'Airtime and data',
    assets: new URL('./assets/', import.meta.url),
  });
};
