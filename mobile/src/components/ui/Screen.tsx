import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../constants/theme';
import { OfflineBanner } from './OfflineBanner';
import { ScreenHeader } from './ScreenHeader';
import { usePullToRefresh, type RefreshHandler } from './usePullToRefresh';
import { useTheme } from './useTheme';

interface ScreenProps {
  /** Without a title the screen has no header. */
  title?: string;
  headerRight?: ReactNode;
  /** Stays above the keyboard and the home bar. It holds the primary button. */
  footer?: ReactNode;
  onRefresh?: RefreshHandler;
  /** False when children bring their own list. They then get no padding. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function Screen({
  title,
  headerRight,
  footer,
  onRefresh,
  isScrollable = true,
  scrollRef,
  children,
}: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(onRefresh);
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  // The tab bar covers the bottom inset.
  const insetStyle = { paddingTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom };

  return (
    <View style={[styles.fill, insetStyle, { backgroundColor: colors.background }]}>
      {/* An edge-to-edge Android window is not resized for the keyboard, so it needs padding too. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {title !== undefined && (
          <ScreenHeader title={title} isTab={isTab}>
            {headerRight}
          </ScreenHeader>
        )}
        <OfflineBanner />
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {Boolean(footer) && (
          <View style={[styles.footer, { borderColor: colors.divider }]}>{footer}</View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxl,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
