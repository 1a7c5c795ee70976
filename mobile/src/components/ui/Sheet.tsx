import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { createContext, useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, sizes, spacing } from '../../constants/theme';
import { useRegisterOpenSheet } from '../../runtime/SheetProvider';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { useTheme } from './useTheme';

export interface SheetProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet, and not when isOpen becomes false. */
  onClose: () => void;
  title: string;
  children?: ReactNode;
}

export const IsInSheetContext = createContext(false);

// The library's own backdrop, background and handle carry English accessibility labels.
function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  const { colors } = useTheme();
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
      accessibilityHint=""
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      style={[props.style, { backgroundColor: colors.backdrop }]}
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  const { colors } = useTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.surface }]} />;
}

function SheetHandle(): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.divider }]} />;
}

/** Keeps VoiceOver inside the sheet. */
function SheetContainer({ children }: PropsWithChildren): ReactNode {
  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
    </View>
  );
}

/** A modal bottom sheet, as tall as its content. Content taller than the screen scrolls. */
export function Sheet({ isOpen, onClose, title, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  // Sheets render above the whole stack, so one must hide while another screen covers its own.
  const isVisible = useIsFocused() && isOpen;
  useRegisterOpenSheet(isVisible);

  useEffect(() => {
    if (isVisible === isPresentedRef.current) {
      return;
    }
    isPresentedRef.current = isVisible;
    if (isVisible) {
      Keyboard.dismiss();
      modalRef.current?.present();
    } else {
      modalRef.current?.dismiss();
    }
  }, [isVisible]);

  useEffect(() => {
    if (!isVisible || Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isVisible, onClose]);

  // The library ignores a dismiss call that precedes the sheet's first layout, and opens the sheet.
  function handleChange(snapIndex: number): void {
    if (snapIndex >= 0 && !isPresentedRef.current) {
      modalRef.current?.dismiss();
    }
  }

  function handleDismiss(): void {
    if (isPresentedRef.current) {
      isPresentedRef.current = false;
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityLabel={title}
      stackBehavior="push"
      topInset={insets.top + spacing.xxl}
      keyboardBlurBehavior="restore"
      containerComponent={SheetContainer}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onChange={handleChange}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Column
          gap="lg"
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
        >
          <Row style={styles.header}>
            <Text variant="section" accessibilityRole="header" style={styles.title}>
              {title}
            </Text>
            <IconButton
              icon="close"
              color="textSecondary"
              label={t('common.close')}
              onPress={onClose}
            />
          </Row>
          <IsInSheetContext value>{children}</IsInSheetContext>
        </Column>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'box-none' },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: sizes.rowIcon,
    height: spacing.xs,
    marginTop: spacing.sm,
    borderRadius: radii.round,
  },
  content: { paddingHorizontal: spacing.screen },
  header: { marginRight: -spacing.md, marginBottom: -spacing.sm },
  title: { flex: 1, paddingVertical: spacing.sm },
});
