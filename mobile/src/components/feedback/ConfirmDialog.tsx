import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { RADIUS, SHADOW, SPACE } from '../../theme/metrics';
import { themedStyles } from '../../theme/useTheme';
import { Button } from '../basics/Button';
import { Overlay } from '../layout/Overlay';
import { Stack } from '../layout/Stack';
import { Text } from '../basics/Text';
import { OverdueNote } from './OverdueNote';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  onConfirm: () => unknown;
  onCancel: () => void;
  children?: ReactNode;
}

export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive,
  busy,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement {
  const styles = useStyles();
  return (
    <Overlay visible={visible} title={title} onClose={onCancel} place="center">
      <View style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <Stack gap="sm">
            <Text role="heading" variant="title">
              {title}
            </Text>
            <Text colour="muted">{message}</Text>
          </Stack>
          {children}
          <OverdueNote />
          <Stack gap="xs">
            <Button
              label={confirmLabel}
              kind={destructive ? 'danger' : 'primary'}
              busy={busy}
              onPress={onConfirm}
            />
            <Button label={cancelLabel} kind="quiet" compact onPress={onCancel} />
          </Stack>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  dialog: {
    width: '88%',
    maxWidth: 360,
    maxHeight: '88%',
    borderRadius: RADIUS.dialog,
    backgroundColor: colours.surface,
    boxShadow: SHADOW.dialog,
  },
  content: { gap: SPACE.lg, padding: SPACE.xl, paddingBottom: SPACE.md },
}));
