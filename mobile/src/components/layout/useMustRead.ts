import { useRef, useState, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';

/** A page turn keeps this much of the last page in view. */
const OVERLAP_POINTS = 24;

interface MustRead {
  /** The window through which the content is seen. */
  frame: RefObject<View | null>;
  scroller: RefObject<ScrollView | null>;
  /** What has to be read, at the top of the content. */
  words: RefObject<View | null>;
  /** Call it when either of the two changes size. */
  check: () => void;
  /** Until it is true, nobody knows whether the words are in view. */
  isMeasured: boolean;
  /** Set while some of the words have not been in view: shows more, or agrees to them. */
  step?: { isLast: boolean; take: () => void };
}

interface Reading {
  wordsHeight: number;
  frameHeight: number;
  offset: number;
}

const heightOf = (view: View | null): Promise<number> =>
  new Promise((resolve) => view?.measure((_left, _top, _width, height) => resolve(height)));

/** Words that fit are read where they stand. Others are paged through, and agreed to by a tap. */
export function useMustRead(): MustRead {
  const frame = useRef<View>(null);
  const scroller = useRef<ScrollView>(null);
  const words = useRef<View>(null);
  const readHeight = useRef(0);
  const [reading, setReading] = useState<Reading>();
  const [isMeasured, setIsMeasured] = useState(false);

  // Both are measured together: a sheet grows with its content, and reports the two sizes apart.
  async function check(): Promise<void> {
    const [wordsHeight, frameHeight] = await Promise.all([
      heightOf(words.current),
      heightOf(frame.current),
    ]);
    setIsMeasured(true);
    // Words that have gone leave no credit for those that come later.
    readHeight.current = Math.min(readHeight.current, wordsHeight);
    if (wordsHeight === readHeight.current) return setReading(undefined);
    scroller.current?.scrollTo({ y: 0, animated: false });
    if (reading || wordsHeight > frameHeight) setReading({ wordsHeight, frameHeight, offset: 0 });
    else readHeight.current = wordsHeight;
  }

  const isLast = !!reading && reading.offset + reading.frameHeight >= reading.wordsHeight;

  function take(): void {
    if (!reading) return;
    const { wordsHeight, frameHeight } = reading;
    if (isLast) {
      readHeight.current = wordsHeight;
      return setReading(undefined);
    }
    const page = Math.max(frameHeight - OVERLAP_POINTS, OVERLAP_POINTS);
    const offset = Math.min(reading.offset + page, Math.ceil(wordsHeight - frameHeight));
    scroller.current?.scrollTo({ y: offset, animated: false });
    setReading({ ...reading, offset });
  }

  const step = reading && { isLast, take };
  return { frame, scroller, words, check: () => void check(), isMeasured, step };
}
