import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TapProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

const PRESSED = { opacity: 0.7 };

/** Anything that can be pressed. It is a button unless given another role, and dims under a finger. */
export function Tap({ style, ...rest }: TapProps): ReactElement {
  return <Pressable role="button" style={({ pressed }) => [style, pressed && PRESSED]} {...rest} />;
}
