import { formatNaira, type DisputeEntry } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useDateFormats } from '../../i18n/useDateFormats';
import { useAppNavigation } from '../../navigation/routes';
import { useTransactionText } from '../activity/useTransactionText';
import { Badge, Row, SpringPressable, Surface, Text } from '../ui';
import { CASE_APPEARANCE } from './caseAppearance';

export function CaseTile({ dispute, transaction }: DisputeEntry): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const title = useTransactionText().getTitle(transaction);
  const date = useDateFormats().formatDate(dispute.openedAt);
  const amount = formatNaira(transaction.totalKobo);
  const statusLabel = t(`support.statuses.${dispute.status}`);
  const kindLabel = t(`support.kinds.${dispute.kind}`);

  return (
    <SpringPressable
      accessibilityLabel={[title, amount, statusLabel, kindLabel, date].join(', ')}
      onPress={() => navigation.navigate('CaseStatus', { caseId: dispute.id })}
      style={styles.tile}
    >
      <Surface>
        <Row justify="space-between" style={styles.line}>
          <Badge label={statusLabel} {...CASE_APPEARANCE[dispute.status]} />
          <Text variant="bodyStrong">{amount}</Text>
        </Row>
        <View>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="detail" color="textSecondary">
            {[kindLabel, date].join(' · ')}
          </Text>
        </View>
      </Surface>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  tile: { marginHorizontal: spacing.screen, marginBottom: spacing.md },
  line: { flexWrap: 'wrap' },
});
