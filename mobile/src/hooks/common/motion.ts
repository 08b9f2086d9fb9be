import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';

const ENTRANCE_MS = 200;

/** People who want less motion get the end at once. */
function run(value: Animated.Value, toValue: number, durationMs: number, from?: number): void {
  void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => {
    if (reduced) return value.setValue(toValue);
    if (from !== undefined) value.setValue(from);
    Animated.timing(value, {
      toValue,
      duration: durationMs,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  });
}

/** Follows `target` whenever it changes. */
export function useGlide(target: number, durationMs: number, start = target): Animated.Value {
  const [value] = useState(() => new Animated.Value(start));
  useEffect(() => run(value, target, durationMs), [durationMs, target, value]);
  return value;
}

/** Runs from 0 to 1 when a component appears. */
export const useEntrance = (durationMs = ENTRANCE_MS): Animated.Value => useGlide(1, durationMs, 0);

/** Rests at 1, and runs there again from 0 when one known value of `news` follows another. */
export function useReplay(news: unknown, durationMs: number): Animated.Value {
  const [value] = useState(() => new Animated.Value(1));
  const previous = useRef(news);
  useEffect(() => {
    const before = previous.current;
    previous.current = news;
    if (before !== undefined && news !== undefined && before !== news) run(value, 1, durationMs, 0);
  }, [durationMs, news, value]);
  return value;
}

/** Passes through each of `stops` at even steps of a run from 0 to 1. */
export const through = <Stop extends number | string>(
  progress: Animated.Value,
  ...stops: Stop[]
): Animated.AnimatedInterpolation<Stop> =>
  progress.interpolate({
    inputRange: stops.map((_, index) => index / (stops.length - 1)),
    outputRange: stops as number[] | string[],
  });
