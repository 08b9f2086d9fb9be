import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ICON_FONT } from './components/basics/Icon';
import { LateOutcomes } from './components/feedback/LateOutcomes';
import { NoticeHost } from './components/feedback/NoticeHost';
import { SignedIn } from './navigation/SignedIn';
import { SessionGate } from './screens/auth/SessionGate';
import { queryClient } from './services/client/cache';
import { useIsLocked } from './stores/session';
import { FONT_FILES } from './theme/lettering';
import { MAX_CONTENT_WIDTH } from './theme/metrics';
import { ThemeProvider } from './theme/ThemeProvider';
import { themedStyles, useTheme } from './theme/useTheme';

export function App(): ReactElement {
  return (
    <ThemeProvider>
      <Window />
    </ThemeProvider>
  );
}

function Window(): ReactElement {
  const styles = useStyles();
  const { scheme } = useTheme();
  const [fontsLoaded, fontFailure] = useFonts({ ...FONT_FILES, ...ICON_FONT });
  return (
    <SafeAreaProvider style={styles.window}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {(fontsLoaded || fontFailure) && (
        <QueryClientProvider client={queryClient}>
          <View style={styles.column}>
            <SessionGate>
              <SignedIn />
            </SessionGate>
            <UnlockedNotices />
            <LateOutcomes />
          </View>
        </QueryClientProvider>
      )}
    </SafeAreaProvider>
  );
}

/** On its own, so that an unlock does not draw the whole app again. */
function UnlockedNotices(): ReactElement | null {
  return useIsLocked() ? null : <NoticeHost />;
}

const useStyles = themedStyles(({ colours }) => ({
  window: { backgroundColor: colours.page },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
}));
