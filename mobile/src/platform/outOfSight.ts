import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ViewStyle } from 'react-native';

/** A phone takes the tabs and screens that are out of sight off the display by itself. */
export const OUT_OF_SIGHT: ViewStyle = {};

export const STACK_PRESENTATION: NativeStackNavigationOptions['presentation'] = 'card';
