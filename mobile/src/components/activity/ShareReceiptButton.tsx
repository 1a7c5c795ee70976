import type { Transaction } from '@aljihu/contracts';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type View } from 'react-native';
import { useDateFormats } from '../../i18n/useDateFormats';
import { usePlatform } from '../../platform/usePlatform';
import { Button, Notice, Row, Sheet } from '../ui';
import { formatReceiptText } from './formatReceiptText';
import { SharedReceipt } from './SharedReceipt';

interface ShareReceiptButtonProps extends Pick<ComponentProps<typeof Button>, 'variant' | 'style'> {
  transaction: Transaction;
}

/** Opens a preview of what the other person will see, to send as an image or as text. */
export function ShareReceiptButton({
  transaction,
  variant = 'secondary',
  style,
}: ShareReceiptButtonProps): ReactNode {
  const { t } = useTranslation();
  const { sharing } = usePlatform();
  const dateFormats = useDateFormats();
  const receiptRef = useRef<View>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const share = useMutation({
    mutationFn: (format: 'image' | 'text') =>
      format === 'image'
        ? sharing.shareViewAsImage(receiptRef, t('activity.share.title'))
        : sharing.shareText(formatReceiptText(transaction, t, dateFormats)),
  });

  return (
    <>
      <Button
        label={t('common.share')}
        icon="share-social"
        variant={variant}
        style={style}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        title={t('activity.share.title')}
        onClose={() => setIsSheetOpen(false)}
      >
        <Row gap="sm" align="stretch">
          <Button
            label={t('activity.share.asImage')}
            icon="share-social"
            style={styles.format}
            onPress={() => share.mutate('image')}
          />
          <Button
            label={t('activity.share.asText')}
            icon="share-social-outline"
            variant="text"
            style={styles.format}
            onPress={() => share.mutate('text')}
          />
        </Row>
        {share.isError && <Notice tone="error" message={t('activity.share.failed')} />}
        <SharedReceipt ref={receiptRef} transaction={transaction} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  format: { flex: 1 },
});
