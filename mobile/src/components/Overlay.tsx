import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { themedStyles } from '../theme/useTheme';
import { NoticeHost } from './NoticeHost';

/** True beneath the lock. A modal is a window of its own, and would otherwise show above it. */
export const OverlaysHiddenContext = createContext(false);

export interface OverlayProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** The scrim beneath sheets and dialogs. Its children unmount while it is hidden. */
export function Overlay({
  visible,
  title,
  onClose,
  place,
  children,
}: OverlayProps & { place: 'flex-end' | 'center' }): ReactElement | null {
  const styles = useStyles();
  const reducedMotion = useReducedMotion();
  if (use(OverlaysHiddenContext) || !visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={reducedMotion ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { justifyContent: place }]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </KeyboardAvoidingView>
      <NoticeHost />
    </Modal>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  scrim: { flex: 1, alignItems: 'center', backgroundColor: colours.scrim },
}));
