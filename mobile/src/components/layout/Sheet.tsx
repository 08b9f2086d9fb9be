import type { ReactElement, ReactNode } from 'react';
import { Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEntrance } from '../../hooks/common/motion';
import { MAX_CONTENT_WIDTH, RADIUS, SPACE, WIDE_GUTTER } from '../../theme/metrics';
import { themedStyles } from '../../theme/useTheme';
import { FormScroll } from './FormScroll';
import { Button } from '../basics/Button';
import { IconButton } from '../basics/IconButton';
import { Overlay, type OverlayProps } from './Overlay';
import { Pinned } from './Pinned';
import { Text } from '../basics/Text';
import { useMustRead } from './useMustRead';
import { OverdueNote } from '../feedback/OverdueNote';

interface SheetProps extends OverlayProps {
  /** Pinned above the content: what the footer will act on. */
  summary?: ReactNode;
  /** Opens the content. The footer is held back until all of this has been in view. */
  warnings?: ReactNode;
  /** Pinned beneath the content. */
  footer?: ReactNode;
  /** False for a sheet that holds its own list, which then gets a tall area with no padding. */
  scroll?: boolean;
}

const RISE_POINTS = 80;

/** Keep a sheet's form in the component that renders the sheet, so that it outlives the lock. */
export function Sheet(props: SheetProps): ReactElement {
  return (
    <Overlay {...props} place="flex-end">
      <SheetBody {...props} />
    </Overlay>
  );
}

function SheetBody(props: SheetProps): ReactElement {
  const { title, onClose, summary, warnings, scroll = true, children } = props;
  const { frame, scroller, words, check, isMeasured, step } = useMustRead();
  // It takes up its room meanwhile, since the warnings have to fit above it.
  const isFooterHeld = !!warnings && !isMeasured;
  const footer =
    warnings && step ? (
      <Button label={step.isLast ? 'I understand' : 'Read on'} onPress={step.take} />
    ) : (
      props.footer
    );
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const translateY = useEntrance().interpolate({
    inputRange: [0, 1],
    outputRange: [RISE_POINTS, 0],
  });

  const safeArea = { marginTop: insets.top + SPACE.md, paddingBottom: insets.bottom + SPACE.md };
  return (
    <Animated.View
      testID="sheet"
      style={[styles.sheet, !scroll && styles.tall, safeArea, { transform: [{ translateY }] }]}
    >
      <View style={styles.handle} />
      <Pinned style={styles.header}>
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
        <IconButton icon="x" label="Close" colour="muted" onPress={onClose} />
      </Pinned>
      {summary && <Pinned style={styles.summary}>{summary}</Pinned>}
      {scroll ? (
        <View ref={frame} onLayout={check} style={styles.frame}>
          <FormScroll ref={scroller}>
            <View ref={words} onLayout={check} style={styles.warnings}>
              {warnings}
            </View>
            <View style={styles.content}>
              <OverdueNote />
              {children}
            </View>
          </FormScroll>
        </View>
      ) : (
        children
      )}
      {footer && (
        <Pinned aria-hidden={isFooterHeld} style={[styles.footer, isFooterHeld && styles.held]}>
          {footer}
        </Pinned>
      )}
    </Animated.View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  sheet: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colours.surface,
  },
  tall: { height: 600 },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginTop: SPACE.sm,
    borderRadius: RADIUS.round,
    backgroundColor: colours.rule,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: WIDE_GUTTER,
    paddingRight: SPACE.md,
  },
  title: { flex: 1 },
  summary: { marginHorizontal: WIDE_GUTTER, borderBottomWidth: 1, borderBottomColor: colours.rule },
  frame: { flexShrink: 1 },
  warnings: { gap: SPACE.sm, paddingHorizontal: WIDE_GUTTER, paddingTop: SPACE.sm },
  content: {
    gap: SPACE.lg,
    paddingHorizontal: WIDE_GUTTER,
    paddingBottom: SPACE.md,
  },
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: WIDE_GUTTER,
    paddingTop: SPACE.md,
    borderTopWidth: 1,
    borderTopColor: colours.rule,
  },
  held: { opacity: 0, pointerEvents: 'none' },
}));
