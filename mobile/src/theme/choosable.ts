import type { ViewStyle } from 'react-native';
import type { Palette } from './palette';

/** The outline and fill of a chip or tile that can be chosen. */
export const unchosenLook = (colours: Palette): ViewStyle => ({
  borderWidth: 1,
  borderColor: colours.rule,
  backgroundColor: colours.surface,
});

export const chosenLook = (colours: Palette): ViewStyle => ({
  borderColor: colours.brand,
  backgroundColor: colours.tint,
});
