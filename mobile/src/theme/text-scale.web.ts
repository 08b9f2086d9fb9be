import { useMemo } from 'react';
import { useWindowDimensions, type TextStyle } from 'react-native';

const USUAL_ROOT_PX = 16;

/** The browser's font size stands in for the phone's text size. */
export function useTextScale(): number {
  const dimensions = useWindowDimensions();
  return useMemo(
    () => parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_ROOT_PX,
    // eslint-disable-next-line react-hooks/exhaustive-deps -- No event tells of a new font size, so a resize reads it again.
    [dimensions],
  );
}

export function enlargeable(style: TextStyle, maxScale: number): TextStyle {
  const length = (points: number | undefined): string | undefined =>
    points === undefined ? points : `min(${points / USUAL_ROOT_PX}rem, ${points * maxScale}px)`;
  const sizes: object = { fontSize: length(style.fontSize), lineHeight: length(style.lineHeight) };
  return { ...style, ...sizes };
}
