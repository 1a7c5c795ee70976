import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { SelfieCamera } from '../../platform/Platform';
import { usePlatform } from '../../platform/usePlatform';
import { usePermission } from '../../queries/permissions';
import { Button, EmptyState, PermissionNotice, Screen } from '../ui';
import { SelfieFrame } from './SelfieFrame';
import { StepHeading } from './StepHeading';

interface SelfieCaptureStepProps {
  /** Replaces the heading, so that the camera stays in view on a small phone. */
  notice: ReactNode;
  onCapture: (selfieBase64: string) => void;
}

type CameraStatus = 'starting' | 'ready' | 'capturing' | 'failed';

export function SelfieCaptureStep({ notice, onCapture }: SelfieCaptureStepProps): ReactNode {
  const { t } = useTranslation();
  const { SelfieView } = usePlatform().camera;
  const permission = usePermission('camera');
  const cameraRef = useRef<SelfieCamera>(null);
  const [cameraStatus, setCameraStatus] = useState<CameraStatus>('starting');
  const isCameraVisible = permission.status === 'granted' && cameraStatus !== 'failed';

  function handleCapture(): void {
    setCameraStatus('capturing');
    cameraRef.current?.takeSelfie().then(onCapture, () => setCameraStatus('failed'));
  }

  const footer = isCameraVisible && (
    <Button
      label={t('cards.verification.selfie.take')}
      icon="camera"
      isDisabled={cameraStatus === 'starting'}
      isLoading={cameraStatus === 'capturing'}
      onPress={handleCapture}
    />
  );

  return (
    <Screen title={t('cards.verification.title')} footer={footer}>
      {notice ?? <StepHeading stepName="selfie" />}
      {permission.status === 'denied' && <PermissionNotice permission="camera" />}
      {permission.status === 'undetermined' && (
        <EmptyState
          icon="camera"
          title={t('cards.verification.selfie.permission')}
          action={{
            label: t('cards.verification.selfie.allow'),
            onPress: permission.requestPermission,
          }}
        />
      )}
      {cameraStatus === 'failed' && (
        <EmptyState
          icon="alert-circle-outline"
          tone="error"
          title={t('cards.verification.selfie.cameraFailedTitle')}
          message={t('cards.verification.selfie.cameraFailedMessage')}
          action={{ label: t('common.retry'), onPress: () => setCameraStatus('starting') }}
        />
      )}
      {isCameraVisible && (
        <SelfieFrame accessibilityLabel={t('cards.verification.selfie.viewfinder')}>
          <SelfieView
            ref={cameraRef}
            style={StyleSheet.absoluteFill}
            onReady={() => setCameraStatus('ready')}
            onError={() => setCameraStatus('failed')}
          />
        </SelfieFrame>
      )}
    </Screen>
  );
}
