import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ComponentType, type ReactElement } from 'react';
import { withFirstFrame } from '../components/layout/FirstFrame';
import { STACK_PRESENTATION } from '../platform/outOfSight';
import { Confirm } from '../screens/pay/Confirm';
import { useSessionStore } from '../stores/session';
import { useTheme } from '../theme/useTheme';
import { FeaturesContext, Slot } from './feature';
import { FEATURES } from './features';
import { navigationRef } from './routes';
import { Scene } from './Scene';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator();

// Each feature's description has already matched its screens to their params.
const SCREENS = FEATURES.flatMap(({ screens = {} }) => Object.entries(screens)) as [
  string,
  ComponentType,
][];

function WhileUnlocked(): ReactElement | null {
  const unlocked = useSessionStore(({ phase }) => phase === 'unlocked');
  return unlocked ? <Slot name="WhileUnlocked" props={{}} /> : null;
}

export function SignedIn(): ReactElement {
  const { scheme, colours } = useTheme();
  const [ready, setReady] = useState(false);
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <FeaturesContext value={FEATURES}>
      <NavigationContainer
        ref={navigationRef}
        theme={{ ...base, colors: { ...base.colors, background: colours.page } }}
        documentTitle={{ enabled: false }}
        onReady={() => setReady(true)}
      >
        <Stack.Navigator
          screenLayout={(scene) => (
            <Scene routeKey={scene.route.key}>{withFirstFrame(scene)}</Scene>
          )}
          screenOptions={{
            headerShown: false,
            animation: 'slide_from_right',
            presentation: STACK_PRESENTATION,
          }}
        >
          <Stack.Screen name="Tabs" component={Tabs} />
          {SCREENS.map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
        <Confirm />
        <Slot name="WhileSignedIn" props={{}} />
        {ready && <WhileUnlocked />}
      </NavigationContainer>
    </FeaturesContext>
  );
}
