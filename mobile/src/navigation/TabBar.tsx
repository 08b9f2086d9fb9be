import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../components/basics/Icon';
import { Tap } from '../components/basics/Tap';
import { Text } from '../components/basics/Text';
import { RADIUS, SPACE } from '../theme/metrics';
import { themedStyles } from '../theme/useTheme';
import type { TabName } from './routes';

const ICONS: Record<TabName, IconName> = {
  Home: 'home',
  Cards: 'credit-card',
  Send: 'send',
  History: 'clock',
  Settings: 'settings',
};

interface TabButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  name: TabName;
  active: boolean;
}

function TabButton({ name, active, navigation }: TabButtonProps): ReactElement {
  const styles = useStyles();
  const colour = active ? 'brand' : 'muted';
  const isMain = name === 'Send';
  return (
    <Tap
      role="tab"
      aria-label={name}
      aria-selected={active}
      onPress={() => navigation.navigate(name)}
      style={styles.tab}
    >
      <View style={[styles.icon, isMain && styles.main]}>
        <Icon name={ICONS[name]} size={isMain ? 18 : 22} colour={isMain ? 'onBrand' : colour} />
      </View>
      <Text
        variant="caption"
        weight={active ? 700 : 500}
        colour={colour}
        maxFontSizeMultiplier={1.2}
      >
        {name}
      </Text>
    </Tap>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => (
        <TabButton
          key={key}
          name={name as TabName}
          active={index === state.index}
          navigation={navigation}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colours.rule,
    backgroundColor: colours.page,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACE.xs + 2 },
  icon: { width: 50, height: 32, alignItems: 'center', justifyContent: 'center' },
  main: { borderRadius: RADIUS.panel, backgroundColor: colours.brand },
}));
