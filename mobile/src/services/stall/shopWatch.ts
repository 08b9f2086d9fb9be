import { SECOND_MS } from '@money-transfer/core/common/time';
import type { ShopNews } from '@money-transfer/core/stall/api';
import { WATCH_HOLD_MS } from '@money-transfer/core/stall/rules';
import { isInShopMode, useShopStore } from '../../stores/shop';
import { sayAtLock, untilUnlockAnswered } from '../auth/lock';
import { onConnectionChange } from '../client/connection';
import { failedWith, type RequestFailure } from '../client/failure';
import { publicApi } from '../client/publicApi';
import { endShopMode, moveShopTo } from './shopMode';

const REPLY_WITHIN_MS = 8 * SECOND_MS;
const RETRY_MS = 2 * SECOND_MS;

interface ShopListener {
  /** Each credit is among the arrivals once, also across restarts. */
  onAnswer: (news: ShopNews) => void;
  onFailure: () => void;
}

/** Asks the server for money in, again and again, until the returned function is called. */
export function watchShop({ onAnswer, onFailure }: ShopListener): () => void {
  let turn = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;

  function abandon(): number {
    clearTimeout(retry);
    return ++turn;
  }

  /** With nothing `seen` the server answers at once, which shows whether the line is alive. */
  async function ask(seen?: string): Promise<void> {
    const own = abandon();
    const { shop } = useShopStore.getState();
    if (!shop) return;
    try {
      const news = await publicApi('POST /shop/watch', {
        body: { shopToken: shop.shopToken, after: shop.position, seen },
        timeoutMs: REPLY_WITHIN_MS + (seen ? WATCH_HOLD_MS : 0),
      });
      if (own !== turn) return;
      // A keychain that fails must not silence a payment.
      if (news.view) await moveShopTo(news.view.position).catch(() => undefined);
      onAnswer(news);
      if (own === turn) void ask(news.version);
    } catch (error) {
      if (own !== turn) return;
      if (failedWith(error, 'shop_ended')) {
        // The owner's own unlock ends it on the server a moment before it ends here.
        await untilUnlockAnswered();
        if (!isInShopMode()) return;
        sayAtLock((error as RequestFailure).message);
        return endShopMode();
      }
      onFailure();
      retry = setTimeout(() => void ask(), RETRY_MS);
    }
  }

  // A request that was waiting on the old network would hang until its timeout.
  const stopWatchingNetwork = onConnectionChange(() => void ask());
  void ask();
  return () => {
    stopWatchingNetwork();
    abandon();
  };
}
