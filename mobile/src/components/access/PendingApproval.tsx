import type { PendingSignIn } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormats } from '../../i18n/useDateFormats';
import { useAppNavigation } from '../../navigation/routes';
import { useRequestRecoveryCode } from '../../queries/recovery';
import { Badge, Introduction, ListGroup, ListRow, Row, Section, useToast } from '../ui';
import { RequestCode } from './RequestCode';

interface PendingApprovalProps {
  request: PendingSignIn;
}

function getStage(request: PendingSignIn): 'waiting' | 'escalated' | 'supportApproved' {
  if (request.supportApprovalEffectiveAt !== null) {
    return 'supportApproved';
  }
  return request.isEscalated ? 'escalated' : 'waiting';
}

export function PendingApproval({ request }: PendingApprovalProps): ReactNode {
  const { deviceId, recoveryMethod, isEscalated } = request;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDateTime, formatTime } = useDateFormats();
  const { showError } = useToast();
  const codeRequest = useRequestRecoveryCode(deviceId);
  const stage = getStage(request);
  const deadline = request.supportApprovalEffectiveAt ?? request.expiresAt;

  function handleContactRecovery(): void {
    codeRequest.mutate(undefined, {
      onSuccess: (delivery) => navigation.navigate('ContactRecovery', { deviceId, ...delivery }),
      onError: showError,
    });
  }

  return (
    <>
      <Introduction
        heading={t(`access.pending.${stage}.heading`)}
        message={t(`access.pending.${stage}.message`, { time: formatDateTime(deadline) })}
      />
      <RequestCode requestCode={request.requestCode}>
        <Row>
          <Badge
            tone="pending"
            icon="time"
            label={t(`access.pending.${stage}.status`, { time: formatTime(deadline) })}
          />
        </Row>
      </RequestCode>
      <Section title={t('access.pending.alternatives')}>
        <ListGroup>
          {recoveryMethod === 'phrase' && (
            <ListRow
              icon="key"
              tone="success"
              title={t('access.pending.usePhrase')}
              onPress={() => navigation.navigate('PhraseRecovery', { deviceId })}
            />
          )}
          {recoveryMethod === 'contact' && (
            <ListRow
              icon="people"
              tone="success"
              title={t('access.pending.useContact')}
              subtitle={t(
                codeRequest.isPending
                  ? 'access.pending.sendingCode'
                  : 'access.pending.useContactHint',
              )}
              requiresNetwork
              isDisabled={codeRequest.isPending}
              onPress={handleContactRecovery}
            />
          )}
          {!isEscalated && (
            <ListRow
              icon="headset"
              tone="info"
              title={t('access.escalation.title')}
              onPress={() => navigation.navigate('Escalation', { deviceId })}
            />
          )}
          <ListRow
            icon="help-circle"
            tone="teal"
            title={t('access.help.title')}
            onPress={() => navigation.navigate('Help')}
          />
        </ListGroup>
      </Section>
    </>
  );
}
