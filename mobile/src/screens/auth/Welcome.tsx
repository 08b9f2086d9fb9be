import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/basics/Button';
import type { IconName } from '../../components/basics/Icon';
import { IconBadge } from '../../components/basics/IconBadge';
import { ListRow } from '../../components/layout/ListRow';
import { Page } from '../../components/layout/Page';
import { RipplePattern } from '../../components/basics/RipplePattern';
import { Text } from '../../components/basics/Text';
import { Wordmark } from '../../components/basics/Wordmark';
import { RADIUS, SPACE } from '../../theme/metrics';
import { themedStyles, useTheme } from '../../theme/useTheme';
import type { SignedOutProps } from './routes';

const PROMISES: { icon: IconName; title: string; subtitle: string }[] = [
  { icon: 'send', title: 'Send to any bank', subtitle: 'See the name before you pay.' },
  { icon: 'zap', title: 'Airtime, data and bills', subtitle: 'A failed payment refunds itself.' },
  { icon: 'bell', title: 'An alert for every kobo', subtitle: 'In the app, or by SMS.' },
];

export function Welcome({ navigation }: SignedOutProps<'Welcome'>): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const footer = (
    <>
      <Button label="Create account" onPress={() => navigation.navigate('SignUp')} />
      <Button label="Sign in" kind="quiet" compact onPress={() => navigation.navigate('SignIn')} />
    </>
  );
  return (
    <Page wide header={null} footer={footer}>
      <Wordmark />
      <View style={styles.hero}>
        <RipplePattern ink={colours.heroPattern} />
        <Text role="heading" variant="amount" colour="onHero">
          Your naira, where you can see it.
        </Text>
        <Text colour="onHeroMuted">A wallet with its own account number.</Text>
      </View>
      <View>
        {PROMISES.map(({ icon, ...words }) => (
          <ListRow key={icon} leading={<IconBadge icon={icon} />} {...words} />
        ))}
      </View>
    </Page>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  hero: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: SPACE.sm,
    padding: SPACE.xl,
    borderRadius: RADIUS.sheet,
    backgroundColor: colours.hero,
    overflow: 'hidden',
  },
}));
