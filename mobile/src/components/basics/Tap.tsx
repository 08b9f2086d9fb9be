import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { noteTouch } from '../../stores/touch';

export interface TapProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

const PRESSED = { opacity: 0.7 };

/** Anything that can be pressed. It is a button unless given another role, and dims under a finger. */
export function Tap({ style, onPress, ...rest }: TapProps): ReactElement {
  // A screen reader or a keyboard presses without a touch.
  const press: TapProps['onPress'] = (event) => {
    noteTouch();
    onPress?.(event);
  };
  return (
    <Pressable
      role="button"
      onPress={press}
      style={({ pressed }) => [style, pressed && PRESSED]}
      {...rest}
    />
  );
}
