import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useDeferredValue, type ReactElement } from 'react';
import { withFirstFrame } from '../components/layout/FirstFrame';
import { InactiveTabContext } from '../hooks/common/useTabQuery';
import { History } from '../screens/history/History';
import { Home } from '../screens/home/Home';
import { Send } from '../screens/send/Send';
import { useFeatures } from './feature';
import type { TabParams } from './routes';
import { Scene, useIsShown, type SceneProps } from './Scene';
import { TabBar } from './TabBar';
import { useIsOnSale } from '../hooks/home/useBusinessTerms';
import { useHasCards } from '../hooks/cards/useCards';

const Tab = createBottomTabNavigator<TabParams>();

function TabScene({ routeKey, children }: SceneProps): ReactElement {
  // The tab that is left is told after the chosen one has been drawn.
  const isResting = useDeferredValue(!useIsShown(routeKey));
  return (
    <InactiveTabContext value={isResting}>
      <Scene routeKey={routeKey}>{children}</Scene>
    </InactiveTabContext>
  );
}

export function Tabs(): ReactElement {
  const supplied = useFeatures().map((feature) => feature.tabs);
  const cards = supplied.find((tabs) => tabs?.Cards)?.Cards;
  const settings = supplied.find((tabs) => tabs?.Settings)?.Settings;
  const sellsTransfers = useIsOnSale('transfer');
  const sellsCards = useIsOnSale('cards');
  // Whoever has a card keeps the way to its money, after cards go off sale.
  const hasCards = useHasCards(!sellsCards);
  return (
    <Tab.Navigator
      screenLayout={(scene) => (
        <TabScene routeKey={scene.route.key}>{withFirstFrame(scene)}</TabScene>
      )}
      screenOptions={{ headerShown: false }}
      tabBar={(bar) => <TabBar {...bar} />}
    >
      <Tab.Screen name="Home" component={Home} />
      {cards && (sellsCards || hasCards) && <Tab.Screen name="Cards" component={cards} />}
      {sellsTransfers && <Tab.Screen name="Send" component={Send} />}
      <Tab.Screen name="History" component={History} />
      {settings && <Tab.Screen name="Settings" component={settings} />}
    </Tab.Navigator>
  );
}
