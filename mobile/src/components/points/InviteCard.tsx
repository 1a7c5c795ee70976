import type { PointsSummary } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { usePlatform } from '../../platform/usePlatform';
import { Button, IconButton, Row, Surface, Text, useCopyText, useTheme, useToast } from '../ui';

interface InviteCardProps {
  summary: PointsSummary;
}

export function InviteCard({ summary: { inviteCode, invitePoints } }: InviteCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { sharing } = usePlatform();
  const { showError } = useToast();
  const copyText = useCopyText();

  return (
    <Surface>
      <View>
        <Text variant="bodyStrong" accessibilityRole="header">
          {t('payments.invite.title')}
        </Text>
        <Text variant="detail" color="textSecondary">
          {t('payments.invite.message', { points: invitePoints })}
        </Text>
      </View>
      <Row gap="sm" style={styles.actions}>
        <Row
          justify="space-between"
          gap="xs"
          style={[styles.code, { backgroundColor: colors.surfaceSubtle }]}
        >
          <Text variant="section" selectable style={styles.codeText}>
            {inviteCode}
          </Text>
          <IconButton
            icon="copy-outline"
            color="accent"
            label={t('payments.invite.copy')}
            onPress={() => copyText(inviteCode)}
          />
        </Row>
        <Button
          label={t('common.share')}
          variant="secondary"
          icon="share-social"
          isCompact
          style={styles.share}
          onPress={() =>
            sharing.shareText(t('payments.invite.shareText', { inviteCode })).catch(showError)
          }
        />
      </Row>
    </Surface>
  );
}

const styles = StyleSheet.create({
  actions: { flexWrap: 'wrap' },
  code: { flexGrow: 3, paddingLeft: spacing.lg, borderRadius: radii.control },
  codeText: { letterSpacing: 2 },
  share: { flexGrow: 1 },
});
