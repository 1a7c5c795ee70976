import type { Device } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormats } from '../../i18n/useDateFormats';
import { useApproveDevice, useRejectDevice } from '../../queries/devices';
import { Button, Column, Notice, Sheet, Text, useToast } from '../ui';
import { RequestCode } from './RequestCode';

interface ApprovalSheetProps {
  /** The sheet is open while this is a pending device. */
  device: Device | undefined;
  onClose: () => void;
}

export function ApprovalSheet({ device, onClose }: ApprovalSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormats();
  const { showSuccess, showError } = useToast();
  const approval = useApproveDevice();
  const rejection = useRejectDevice();
  const request = device?.approval;
  const effectiveAt = request?.supportApprovalEffectiveAt;

  function submitDecision({ mutate }: typeof approval, successMessage: string): void {
    if (device) {
      mutate(device, { onSuccess: () => showSuccess(successMessage), onError: showError });
    }
  }

  return (
    <Sheet isOpen={Boolean(request)} title={t('access.approval.title')} onClose={onClose}>
      {request && (
        <>
          <Text>{t('access.approval.message', { name: device.name })}</Text>
          <RequestCode requestCode={request.requestCode}>
            <Text variant="caption" color="onNavySecondary">
              {formatDateTime(request.requestedAt)}
            </Text>
          </RequestCode>
          {effectiveAt ? (
            <Notice
              tone="error"
              message={t('access.approval.supportApproved', { time: formatDateTime(effectiveAt) })}
            />
          ) : (
            <Notice tone="pending" icon="warning" message={t('access.approval.warning')} />
          )}
          <Column gap="sm">
            <Button
              label={t('access.approval.approve')}
              icon="finger-print"
              requiresNetwork
              isDisabled={rejection.isPending}
              isLoading={approval.isPending}
              onPress={() => submitDecision(approval, t('access.approval.approved'))}
            />
            <Button
              label={t('access.approval.reject')}
              variant="danger"
              requiresNetwork
              isDisabled={approval.isPending}
              isLoading={rejection.isPending}
              onPress={() => submitDecision(rejection, t('access.approval.rejected'))}
            />
          </Column>
        </>
      )}
    </Sheet>
  );
}
