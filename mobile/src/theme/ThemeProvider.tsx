import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { useAppearanceStore } from './appearance';
import { useTextScale } from './text-scale';
import { RoomContext, roomFor } from './useRoom';
import { ShownTheme, THEMES } from './useTheme';

/** Listens to the phone once, for the hundreds of components that ask about colours and room. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const systemScheme = useColorScheme();
  const preference = useAppearanceStore((state) => state.preference);
  const scheme = preference === 'system' ? systemScheme : preference;
  const width = useWindowDimensions().width / useTextScale();
  const room = useMemo(() => roomFor(width), [width]);
  return (
    <ShownTheme value={scheme === 'dark' ? THEMES.dark : THEMES.light}>
      <RoomContext value={room}>{children}</RoomContext>
    </ShownTheme>
  );
}
