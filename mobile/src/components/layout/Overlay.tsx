import { createContext, Fragment, use, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { through, useEntrance } from '../../hooks/common/motion';
import { useTheme } from '../../theme/useTheme';
import { NoticeHost } from '../feedback/NoticeHost';
import { Deferred } from './Deferred';
import { TextScaleLimitContext } from './Pinned';

/** True beneath the lock. A modal is a window of its own, and would otherwise show above it. */
export const OverlaysHiddenContext = createContext(false);

/** What hides the app while it is not in front. It cannot reach into a modal, so each draws it too. */
export const PrivacyCoverContext = createContext<ReactNode>(null);

export interface OverlayProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** For much content: the screen dims at once, and the content follows. */
  deferred?: boolean;
  children: ReactNode;
}

type PlacedProps = OverlayProps & { place: 'flex-end' | 'center' };

/**
 * The window of a sheet or dialog. Its children unmount while it is hidden. The modal itself does
 * not animate, because iOS refuses to present one while another is still leaving.
 */
export function Overlay(props: PlacedProps): ReactElement | null {
  return use(OverlaysHiddenContext) || !props.visible ? null : <OverlayWindow {...props} />;
}

let openedCount = 0;
const nextLayer = (): number => ++openedCount;

function OverlayWindow({ title, onClose, place, deferred, children }: PlacedProps): ReactElement {
  const Content = deferred ? Deferred : Fragment;
  const [layer] = useState(nextLayer);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <Scrim onPress={onClose} />
      <Content>
        <KeyboardAvoidingView behavior="padding" style={[styles.stage, { justifyContent: place }]}>
          {/* What opened it may be a header or footer. */}
          <TextScaleLimitContext value={Infinity}>{children}</TextScaleLimitContext>
        </KeyboardAvoidingView>
        <NoticeHost layer={layer} />
      </Content>
      {use(PrivacyCoverContext)}
    </Modal>
  );
}

function Scrim({ onPress }: { onPress: () => void }): ReactElement {
  const look = {
    backgroundColor: useTheme().colours.scrim,
    opacity: through(useEntrance(), 0.5, 1),
  };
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
