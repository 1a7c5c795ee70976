import type { AssistantReply } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { PowerToken } from '../activity/PowerToken';
import { TransactionGroup } from '../activity/TransactionGroup';
import { useTransactionText } from '../activity/useTransactionText';
import { FadeIn, Text } from '../ui';
import { Bubble } from './Bubble';
import { DraftCard } from './DraftCard';
import { SavedItemCard } from './SavedItemCard';
import { useReplyText } from './useReplyText';

interface ReplyMessageProps {
  reply: AssistantReply;
}

export function ReplyMessage({ reply }: ReplyMessageProps): ReactNode {
  const { translateReply } = useReplyText();
  const { describeMoneyLocation } = useTransactionText();
  const { key, item, transactions } = reply;
  const subject = key === 'recentPayments' ? undefined : transactions[0];

  return (
    <FadeIn style={styles.reply}>
      <Bubble author="assistant">
        <Text selectable>{translateReply(reply)}</Text>
        {subject && subject.status !== 'success' && <Text>{describeMoneyLocation(subject)}</Text>}
      </Bubble>
      {item &&
        (item.kind === 'memory' || item.kind === 'watch' ? (
          <SavedItemCard item={item} />
        ) : (
          <DraftCard draft={item} />
        ))}
      {transactions.length > 0 && <TransactionGroup transactions={transactions} />}
      {/* A reply never changes, so a pending token is followed on its receipt. */}
      {subject && !subject.isTokenPending && <PowerToken transaction={subject} />}
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  reply: { gap: spacing.sm },
});
