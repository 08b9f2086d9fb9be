import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePullToRefresh } from '../../hooks/common/usePullToRefresh';
import { GUTTER, SPACE, WIDE_GUTTER } from '../../theme/metrics';
import { themedStyles } from '../../theme/useTheme';
import { FirstFrameContext } from './FirstFrame';
import { FormScroll } from './FormScroll';
import { OfflineBanner } from '../feedback/OfflineBanner';
import { PageHeader, type PageHeaderProps } from './PageHeader';
import { Pinned } from './Pinned';

interface PageProps extends PageHeaderProps {
  /** Replaces the usual header; null leaves none. */
  header?: ReactNode;
  /** Pinned beneath the content and above the keyboard. */
  footer?: ReactNode;
  /** False for a page that holds its own list, which then gets the whole area with no padding. */
  scroll?: boolean;
  /** 24-point gutters in place of 16. */
  wide?: boolean;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

/** The frame of every screen. Its children are sections, 24 points apart. */
export function Page({
  header,
  footer,
  scroll = true,
  wide,
  onRefresh,
  children,
  ...headerProps
}: PageProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const pull = usePullToRefresh(onRefresh);
  const isAboveTabs = use(BottomTabBarHeightContext) !== undefined;
  const gutters = { paddingHorizontal: wide ? WIDE_GUTTER : GUTTER };
  const safeArea = { paddingTop: insets.top, paddingBottom: isAboveTabs ? 0 : insets.bottom };
  const isFirstFrame = use(FirstFrameContext);
  const body = scroll ? (
    <FormScroll
      testID="page-scroll"
      contentContainerStyle={[styles.content, gutters]}
      refreshControl={onRefresh && <RefreshControl {...pull} />}
    >
      {children}
    </FormScroll>
  ) : (
    children
  );
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View style={[styles.fill, safeArea]}>
        <Pinned>
          {header === undefined ? <PageHeader {...headerProps} /> : header}
          <OfflineBanner />
        </Pinned>
        {!isFirstFrame && (
          <>
            <View style={styles.fill}>{body}</View>
            {footer && <Pinned style={[styles.footer, gutters]}>{footer}</Pinned>}
          </>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  page: { flex: 1, backgroundColor: colours.page },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: SPACE.xl, paddingTop: SPACE.lg, paddingBottom: SPACE.xl },
  footer: {
    gap: SPACE.sm,
    paddingVertical: SPACE.md,
    borderTopWidth: 1,
    borderTopColor: colours.rule,
  },
}));
