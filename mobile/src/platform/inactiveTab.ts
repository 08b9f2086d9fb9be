import type { ViewStyle } from 'react-native';

/** A phone takes the tabs that are out of sight off the screen by itself. */
export const INACTIVE_TAB: ViewStyle = {};
