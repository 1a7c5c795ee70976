import type { PointsEntry, PointsSource } from '@aljihu/contracts';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../constants/theme';
import { useDateFormats } from '../../i18n/useDateFormats';
import { useAppNavigation } from '../../navigation/routes';
import { ListGroup, ListRow, Text, type IconName } from '../ui';

interface PointsEntryRowProps {
  entry: PointsEntry;
}

const SOURCE_APPEARANCE: Record<PointsSource, { icon: IconName; tone: Tone }> = {
  cashback: { icon: 'gift', tone: 'success' },
  invite: { icon: 'people', tone: 'violet' },
  redeem: { icon: 'wallet', tone: 'info' },
};

export function formatSignedPoints(points: number): string {
  return points > 0 ? `+${points}` : String(points);
}

export const PointsEntryRow = memo(function PointsEntryRow({
  entry,
}: PointsEntryRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDate } = useDateFormats();
  const { source, points, transactionId, transactionType, createdAt } = entry;
  const isCashback = source === 'cashback';
  const title = t(`payments.points.entries.${isCashback && points < 0 ? 'reversal' : source}`);
  const date = formatDate(createdAt);
  const subtitle =
    isCashback && transactionType ? `${t(`activity.types.${transactionType}`)} · ${date}` : date;

  return (
    <ListGroup>
      <ListRow
        {...SOURCE_APPEARANCE[source]}
        title={title}
        subtitle={subtitle}
        accessibilityLabel={[title, subtitle, t('payments.points.count', { count: points })].join(
          ', ',
        )}
        trailing={
          <Text variant="bodyStrong" color={points > 0 ? 'success' : 'text'}>
            {formatSignedPoints(points)}
          </Text>
        }
        onPress={
          transactionId ? () => navigation.navigate('Receipt', { transactionId }) : undefined
        }
      />
    </ListGroup>
  );
});
