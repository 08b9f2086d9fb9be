import { MINUTE_MS, SECOND_MS } from '@money-transfer/core/common/time';
import { announcementsOf } from '@money-transfer/core/stall/announcements';
import type { ShopCredit, ShopNews } from '@money-transfer/core/stall/api';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { haptics } from '../../platform/haptics';
import { allowOnSilent, playSound } from '../../platform/sound';
import type { SoundName } from '../../platform/soundFiles';
import { speak } from '../../platform/speech';
import { useStayAwake } from '../../platform/stayAwake';
import { claimCreditSound } from '../../services/alerts/creditSound';
import { watchShop } from '../../services/stall/shopWatch';

/** One lost request is mended by the next, and is not worth an alarm. */
const LOST_AFTER_MS = 4 * SECOND_MS;
const WARN_EVERY_MS = MINUTE_MS;

export type Line = 'connecting' | 'live' | 'lost';

export interface ShopCounter {
  line: Line;
  /** Today's last few, newest first. */
  latest: ShopCredit[];
  /** The server's time at its last answer. */
  heardAt: string | undefined;
  /** The phone has failed to speak. */
  isMute: boolean;
  testVoice: () => void;
}

/** Keeps the screen awake and says each credit, for as long as the app is in front. */
export function useShopCounter(isInFront: boolean): ShopCounter {
  const [line, setLine] = useState<Line>('connecting');
  const [latest, setLatest] = useState<ShopCredit[]>([]);
  const [heardAt, setHeardAt] = useState<string>();
  const [isMute, setIsMute] = useState(false);
  const saying = useRef(Promise.resolve());
  useStayAwake(isInFront);

  /** A counter's phone speaks on silent too. Calls take turns, which keeps their order. */
  function say(sentences: string[], sound?: SoundName): void {
    saying.current = saying.current.then(async () => {
      await (sound ? playSound(sound, true) : allowOnSilent(true)).catch(() => undefined);
      setIsMute(false);
      for (const sentence of sentences) speak(sentence, () => setIsMute(true));
    });
  }

  const hear = useEffectEvent(({ view, now }: ShopNews, wasLost: boolean) => {
    if (wasLost) say(['Connected again']);
    setLine('live');
    setHeardAt(now);
    if (!view) return;
    setLatest(view.latest);
    if (view.arrivals.length === 0) return;
    const unsounded = view.arrivals.filter(({ id }) => claimCreditSound(id));
    say(announcementsOf(view.arrivals, now), unsounded.length > 0 ? 'moneyIn' : undefined);
  });

  const warn = useEffectEvent(() => {
    setLine('lost');
    haptics.error();
    say(['No connection. Payments cannot be confirmed'], 'trouble');
  });

  useEffect(() => {
    if (!isInFront) return;
    let alarm: ReturnType<typeof setTimeout> | undefined;
    let isLost = false;
    function raiseAlarm(): void {
      isLost = true;
      warn();
      alarm = setTimeout(raiseAlarm, WARN_EVERY_MS);
    }
    const stop = watchShop({
      onAnswer(news) {
        clearTimeout(alarm);
        hear(news, isLost);
        alarm = undefined;
        isLost = false;
      },
      onFailure() {
        alarm ??= setTimeout(raiseAlarm, LOST_AFTER_MS);
      },
    });
    return () => {
      stop();
      clearTimeout(alarm);
      setLine('connecting');
    };
  }, [isInFront]);

  // Neither the money-in sound nor an amount, since anyone at the counter can press it.
  const testVoice = (): void => say(['Shop mode is on']);
  return { line, latest, heardAt, isMute, testVoice };
}
