import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { Animated, KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { useEntrance } from '../../hooks/common/motion';
import { useTheme } from '../../theme/useTheme';
import { NoticeHost } from '../feedback/NoticeHost';
import { TextScaleLimitContext } from './Pinned';

/** True beneath the lock. A modal is a window of its own, and would otherwise show above it. */
export const OverlaysHiddenContext = createContext(false);

export interface OverlayProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * The window of a sheet or dialog. Its children unmount while it is hidden. The modal itself does
 * not animate, because iOS refuses to present one while another is still leaving.
 */
export function Overlay({
  visible,
  title,
  onClose,
  place,
  children,
}: OverlayProps & { place: 'flex-end' | 'center' }): ReactElement | null {
  if (use(OverlaysHiddenContext) || !visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <Scrim onPress={onClose} />
      <KeyboardAvoidingView behavior="padding" style={[styles.stage, { justifyContent: place }]}>
        {/* What opened it may be a header or footer. */}
        <TextScaleLimitContext value={Infinity}>{children}</TextScaleLimitContext>
      </KeyboardAvoidingView>
      <NoticeHost />
    </Modal>
  );
}

function Scrim({ onPress }: { onPress: () => void }): ReactElement {
  const look = { backgroundColor: useTheme().colours.scrim, opacity: useEntrance() };
  return (
    <Animated.View style={[StyleSheet.absoluteFill, look]}>
      <Pressable accessible={false} tabIndex={-1} onPress={onPress} style={styles.fill} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  fill: { flex: 1 },
});
