import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState, Notice, PermissionNotice, Screen, Text, useTheme } from '../../components/ui';
import { radii, spacing } from '../../constants/theme';
import { parseDeepLink } from '../../navigation/parseDeepLink';
import type { ScreenProps } from '../../navigation/routes';
import { usePlatform } from '../../platform/usePlatform';
import { usePermission } from '../../queries/permissions';

export function ScanPayScreen({ navigation }: ScreenProps<'ScanPay'>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { camera, config, haptics } = usePlatform();
  const { status, requestPermission } = usePermission('camera');
  const [hasScannedOtherCode, setHasScannedOtherCode] = useState(false);

  function handleScan(text: string): void {
    const destination = parseDeepLink(text.trim(), config.checkoutLinkDomain);
    if (destination?.name === 'Checkout' && destination.params) {
      haptics.playFeedback('selection');
      navigation.replace('Checkout', destination.params);
    } else {
      setHasScannedOtherCode(true);
    }
  }

  return (
    <Screen title={t('payments.scan.title')}>
      {status === 'undetermined' && (
        <EmptyState
          icon="qr-code"
          tone="teal"
          title={t('payments.scan.permissionTitle')}
          message={t('payments.scan.permissionMessage')}
          action={{ label: t('payments.scan.allow'), onPress: requestPermission }}
        />
      )}
      {status === 'denied' && <PermissionNotice permission="camera" />}
      {status === 'granted' && (
        <>
          <View style={[styles.viewfinder, { backgroundColor: colors.navy }]}>
            <camera.QrScannerView style={StyleSheet.absoluteFill} onScan={handleScan} />
            <View style={[styles.frame, { borderColor: colors.green }]} />
          </View>
          <Text color="textSecondary" align="center">
            {t('payments.scan.instruction')}
          </Text>
          {hasScannedOtherCode && <Notice tone="error" message={t('payments.scan.notCheckout')} />}
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewfinder: { aspectRatio: 1, borderRadius: radii.sheet, overflow: 'hidden' },
  frame: {
    flex: 1,
    margin: spacing.xxxl,
    borderWidth: 3,
    borderRadius: radii.surface,
    pointerEvents: 'none',
  },
});
