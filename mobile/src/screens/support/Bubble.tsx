import type { TicketMessage } from '@money-transfer/core/support/api';
import { formatMoment } from '@money-transfer/core/common/wat-format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/basics/Text';
import { RADIUS, SPACE } from '../../theme/metrics';
import { themedStyles } from '../../theme/useTheme';

export function Bubble({ author, agentName, body, createdAt }: TicketMessage): ReactElement {
  const styles = useStyles();
  const isMine = author === 'user';
  return (
    <View style={[styles.message, { alignItems: isMine ? 'flex-end' : 'flex-start' }]}>
      <View style={[styles.bubble, isMine ? styles.mine : styles.theirs]}>
        <Text selectable>{body}</Text>
      </View>
      <Text variant="caption" colour="muted">
        {isMine ? 'You' : `${agentName}, Support`} · {formatMoment(createdAt)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  message: { gap: SPACE.xs },
  bubble: {
    maxWidth: '88%',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.dialog,
  },
  mine: { backgroundColor: colours.tint, borderBottomRightRadius: SPACE.xs },
  theirs: { backgroundColor: colours.surface, borderBottomLeftRadius: SPACE.xs },
}));
