import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/basics/Button';
import { Drawing } from '../../components/basics/Drawing';
import { ListRow } from '../../components/layout/ListRow';
import { Page } from '../../components/layout/Page';
import { Text } from '../../components/basics/Text';
import { Wordmark } from '../../components/basics/Wordmark';
import type { DrawingName } from '../../theme/drawings';
import { RADIUS, SPACE, WIDE_GUTTER } from '../../theme/metrics';
import { themedStyles } from '../../theme/useTheme';
import type { SignedOutProps } from './routes';
import { SupportContacts } from '../../components/feedback/SupportContacts';

const PROMISES: { drawing: DrawingName; title: string; subtitle: string }[] = [
  { drawing: 'send', title: 'Send to any bank', subtitle: 'See the name before you pay.' },
  {
    drawing: 'airtime',
    title: 'Airtime, data and bills',
    subtitle: 'A failed payment refunds itself.',
  },
  { drawing: 'drum', title: 'An alert for every kobo', subtitle: 'In the app, or by SMS.' },
];

export function Welcome({ navigation }: SignedOutProps<'Welcome'>): ReactElement {
  const styles = useStyles();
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
        <View style={styles.window}>
          <Drawing name="welcome" style={styles.cloth} />
        </View>
        <View style={styles.words}>
          <Text role="heading" variant="amount" colour="onHero">
            Your naira, where you can see it.
          </Text>
          <Text colour="onHeroMuted">A wallet with its own account number.</Text>
        </View>
      </View>
      <View>
        {PROMISES.map(({ drawing, ...words }) => (
          <ListRow key={drawing} leading={<Drawing name={drawing} size={40} />} {...words} />
        ))}
      </View>
      <SupportContacts />
    </Page>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  hero: {
    flexGrow: 1,
    borderRadius: RADIUS.sheet,
    backgroundColor: colours.hero,
    overflow: 'hidden',
  },
  window: { flexGrow: 1, minHeight: 72 },
  cloth: { position: 'absolute', width: '100%', height: '100%' },
  words: { gap: SPACE.sm, padding: WIDE_GUTTER },
}));
