import { useRef, type ReactElement, type RefObject } from 'react';
import {
  Platform,
  ScrollView,
  TextInput,
  type LayoutChangeEvent,
  type ScrollViewProps,
  type View,
} from 'react-native';
import { SPACE } from '../../theme/metrics';

/** Room for the line of help or error beneath a field. */
const CLEARANCE = SPACE.xxl;

/** Scrolls the focused field back into view when the keyboard takes the room that it was in. */
export function FormScroll({
  ref,
  ...props
}: ScrollViewProps & { ref?: RefObject<ScrollView | null> }): ReactElement {
  const ownRef = useRef<ScrollView>(null);
  const scroller = ref ?? ownRef;
  const content = useRef<View>(null!);
  const frame = useRef({ height: 0, offset: 0 });

  function revealField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const hasShrunk = layout.height < frame.current.height;
    frame.current.height = layout.height;
    // A browser does this by itself.
    if (!hasShrunk || Platform.OS === 'web') return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_left, top, _width, height) => {
        const y = Math.min(top, top + height + CLEARANCE - layout.height);
        if (y > frame.current.offset) scroller.current?.scrollTo({ y });
      },
    );
  }

  return (
    <ScrollView
      ref={scroller}
      innerViewRef={content}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => (frame.current.offset = nativeEvent.contentOffset.y)}
      onLayout={revealField}
      {...props}
    />
  );
}
