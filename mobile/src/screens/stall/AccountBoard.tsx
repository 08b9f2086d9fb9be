import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Hem } from '../../components/basics/Hem';
import { Text } from '../../components/basics/Text';
import type { PayeeAccount } from '../../stores/shop';
import { RADIUS, SPACE } from '../../theme/metrics';
import { themedStyles } from '../../theme/useTheme';

/** "901 234 5678", which is how a customer copies it. */
export const groupedNumber = (number: string): string =>
  number.replace(/^(\d{3})(\d{3})/, '$1 $2 ');

export function AccountBoard({ account }: { account: PayeeAccount }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.board}>
      <View style={styles.words}>
        <Text variant="label" colour="onHeroMuted">
          Pay here
        </Text>
        <Text variant="sign" colour="onHero" numberOfLines={1} adjustsFontSizeToFit>
          {groupedNumber(account.number)}
        </Text>
        <Text variant="title" colour="onHero" align="center">
          {account.bank}
        </Text>
        <Text variant="input" colour="onHeroMuted" align="center">
          {account.name}
        </Text>
      </View>
      <Hem />
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  board: { overflow: 'hidden', borderRadius: RADIUS.dialog, backgroundColor: colours.hero },
  words: { alignItems: 'center', paddingVertical: SPACE.md, paddingHorizontal: SPACE.xs },
}));
