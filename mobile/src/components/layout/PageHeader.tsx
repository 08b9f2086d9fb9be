import { NavigationContext } from '@react-navigation/native';
import { use, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { SPACE, TOUCH_TARGET } from '../../theme/metrics';
import { themedStyles } from '../../theme/useTheme';
import { IconButton } from '../basics/IconButton';
import { Text } from '../basics/Text';

export interface PageHeaderProps {
  title?: string;
  /** Replaces the stack's own back step; null hides the arrow. */
  onBack?: (() => void) | null;
  /** Shown at the right, usually an `IconButton`. */
  action?: ReactNode;
}

export function PageHeader({ title, onBack, action }: PageHeaderProps): ReactElement {
  const styles = useStyles();
  const navigation = use(NavigationContext);
  const isPushed = navigation?.getState().type === 'stack' && navigation.canGoBack();
  const goBack = onBack === undefined && isPushed ? () => navigation.goBack() : onBack;
  return (
    <View style={[styles.header, !!title && styles.ruled]}>
      <View style={styles.side}>
        {goBack && <IconButton icon="arrow-left" label="Back" onPress={goBack} />}
      </View>
      <View style={styles.title}>
        {!!title && (
          <Text role="heading" variant="title" align="center" numberOfLines={2}>
            {title}
          </Text>
        )}
      </View>
      <View style={styles.side}>{action}</View>
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  header: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.sm,
  },
  ruled: { borderBottomWidth: 1, borderBottomColor: colours.rule },
  side: { minWidth: TOUCH_TARGET, flexDirection: 'row' },
  title: { flex: 1 },
}));
