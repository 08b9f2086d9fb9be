import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useSessionStore } from '../../stores/session';
import { useTheme } from '../../theme/useTheme';
import { LostPhone } from './LostPhone';
import { Recovery } from './Recovery';
import type { SignedOutRoutes } from './routes';
import { SignIn } from './SignIn';
import { SignUp } from './SignUp';
import { VerifyCode } from './VerifyCode';
import { Welcome } from './Welcome';

const { Navigator, Screen } = createNativeStackNavigator<SignedOutRoutes>();

export function SignedOut(): ReactElement {
  const hasSignedInBefore = useSessionStore(({ deviceToken }) => deviceToken !== null);
  const contentStyle = { backgroundColor: useTheme().colours.page };
  const routes = [{ name: 'Welcome' }, ...(hasSignedInBefore ? [{ name: 'SignIn' }] : [])];
  return (
    <NavigationContainer initialState={{ routes }} documentTitle={{ enabled: false }}>
      <Navigator
        screenOptions={{ headerShown: false, animation: 'slide_from_right', contentStyle }}
      >
        <Screen name="Welcome" component={Welcome} />
        <Screen name="SignUp" component={SignUp} />
        <Screen name="SignIn" component={SignIn} />
        <Screen name="VerifyCode" component={VerifyCode} />
        <Screen name="LostPhone" component={LostPhone} />
        <Screen name="Recover">
          {({ route, navigation }) => (
            <Recovery
              suggested="password"
              typedPhone={route.params.typedPhone}
              onSignUp={() => navigation.replace('SignUp')}
              onClose={navigation.goBack}
            />
          )}
        </Screen>
      </Navigator>
    </NavigationContainer>
  );
}
