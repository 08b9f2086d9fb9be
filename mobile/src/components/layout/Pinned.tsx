import { createContext, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

const PINNED_TEXT_SCALE = 1.3;

/** How far the text within may be enlarged. */
export const TextScaleLimitContext = createContext(Infinity);

/** A header or footer. Its text grows less than the rest, to leave room for what scrolls. */
export function Pinned(props: ViewProps): ReactElement {
  return (
    <TextScaleLimitContext value={PINNED_TEXT_SCALE}>
      <View {...props} />
    </TextScaleLimitContext>
  );
}
