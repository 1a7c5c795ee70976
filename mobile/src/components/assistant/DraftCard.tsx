import type { DraftItem } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Tone } from '../../constants/theme';
import { Badge, Column, IconCircle, Row, Surface, Text, type IconName } from '../ui';
import { DraftActions } from './DraftActions';
import { DraftDetails } from './DraftDetails';
import { ForgetButton } from './ForgetButton';
import { getItemAppearance } from './itemAppearance';
import { ReceiptButton } from './ReceiptButton';
import { useDraftState, type DraftStatus } from './useDraftState';

interface DraftCardProps {
  draft: DraftItem;
  /** The hub offers Forget where the chat offers Discard. */
  isInHub?: boolean;
}

const STATUS_BADGES: Record<DraftStatus, { tone: Tone; icon: IconName }> = {
  open: { tone: 'info', icon: 'time-outline' },
  pending: { tone: 'pending', icon: 'hourglass-outline' },
  done: { tone: 'success', icon: 'checkmark-circle' },
  expired: { tone: 'neutral', icon: 'time-outline' },
  discarded: { tone: 'neutral', icon: 'close-circle-outline' },
};

export function DraftCard({ draft, isInHub = false }: DraftCardProps): ReactNode {
  const { t } = useTranslation();
  const { status, remainingMinuteCount, transactionId } = useDraftState(draft);
  const { payload } = draft;
  const action =
    payload.action === 'freeze'
      ? t('assistant.draft.freeze')
      : t(`activity.types.${payload.payee.type}`);

  return (
    <Surface>
      <Row>
        <IconCircle {...getItemAppearance(draft)} />
        <Column gap="xs" align="flex-start" style={styles.heading}>
          <Text variant="bodyStrong">{action}</Text>
          <Badge
            label={t(`assistant.draft.states.${status}`, { minuteCount: remainingMinuteCount })}
            {...STATUS_BADGES[status]}
          />
        </Column>
      </Row>
      <DraftDetails payload={payload} isVoid={status === 'expired' || status === 'discarded'} />
      {transactionId !== null && <ReceiptButton transactionId={transactionId} />}
      {status === 'open' ? (
        <DraftActions draft={draft} isInHub={isInHub} />
      ) : (
        isInHub && <ForgetButton item={draft} />
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1 },
});
