import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { LANGUAGE_NAMES } from '../../components/access/LanguageList';
import { LanguageSheet } from '../../components/access/LanguageSheet';
import { WelcomeArtwork } from '../../components/access/WelcomeArtwork';
import {
  Button,
  Column,
  FadeIn,
  GradientSurface,
  Notice,
  Row,
  Text,
  useTheme,
  Wordmark,
} from '../../components/ui';
import { spacing } from '../../constants/theme';
import { useLanguage } from '../../i18n/useLanguage';
import type { ScreenProps } from '../../navigation/routes';
import { useStoredPendingDeviceId } from '../../queries/signIn';
import { useSession } from '../../store/sessionStore';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  const languageName = LANGUAGE_NAMES[useLanguage()];
  const endReason = useSession((session) => session.endReason);
  const pendingDeviceId = useStoredPendingDeviceId();
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);

  useEffect(() => {
    if (pendingDeviceId) {
      navigation.navigate('DevicePending', { deviceId: pendingDeviceId });
    }
  }, [navigation, pendingDeviceId]);

  return (
    <GradientSurface style={styles.background}>
      {isFocused && <StatusBar style="light" />}
      <SafeAreaView style={styles.safeArea}>
        <ScrollView contentContainerStyle={styles.content}>
          <Row justify="space-between" style={styles.wrappingRow}>
            <Wordmark color="onNavy" />
            <Button
              label={languageName}
              accessibilityLabel={`${t('access.settings.language')}, ${languageName}`}
              variant="textOnNavy"
              icon="globe-outline"
              isCompact
              style={{ backgroundColor: colors.navyOverlay }}
              onPress={() => setIsChoosingLanguage(true)}
            />
          </Row>
          <WelcomeArtwork />
          <FadeIn style={styles.callToAction}>
            <Column gap="sm">
              <Text variant="title" color="onNavy" accessibilityRole="header">
                {t('access.welcome.headline')}
              </Text>
              {endReason === null || endReason === 'signed_out' ? (
                <Text color="onNavySecondary">{t('access.welcome.message')}</Text>
              ) : (
                <Notice tone="pending" icon="warning" message={t(`access.welcome.${endReason}`)} />
              )}
            </Column>
            <Button
              label={t('access.welcome.start')}
              variant="onNavy"
              onPress={() => navigation.navigate('PhoneSignIn')}
            />
          </FadeIn>
          <Row justify="center" gap="xs" style={styles.wrappingRow}>
            <Button
              label={t('access.welcome.lostPhone')}
              variant="textOnNavy"
              isCompact
              onPress={() => navigation.navigate('AccountLock')}
            />
            <Button
              label={t('access.help.title')}
              variant="textOnNavy"
              isCompact
              onPress={() => navigation.navigate('Help')}
            />
          </Row>
        </ScrollView>
      </SafeAreaView>
      <LanguageSheet isOpen={isChoosingLanguage} onClose={() => setIsChoosingLanguage(false)} />
    </GradientSurface>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1, padding: 0, borderRadius: 0, borderWidth: 0 },
  safeArea: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
  },
  wrappingRow: { flexWrap: 'wrap' },
  callToAction: { gap: spacing.xxl },
});
