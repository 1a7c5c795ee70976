import {
  ApiError,
  SOURCE_UNAVAILABLE_REASONS,
  type PaymentRequest,
  type PaymentSource,
} from '@aljihu/contracts';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import { useAppNavigation } from '../../navigation/routes';
import { hasErrorCode } from '../../services/hasErrorCode';
import { NameForm } from '../access/NameForm';
import { OtherSources } from '../payments/OtherSources';
import { EmptyState, Introduction, type Button } from '../ui';
import { getRemedy } from './getRemedy';

interface QuoteRefusalProps {
  error: Error;
  request: PaymentRequest;
  renewQuote: (source?: PaymentSource) => void;
}

function isTemporaryError(error: Error): boolean {
  return (
    !(error instanceof ApiError) ||
    hasErrorCode(
      error,
      'bank_unavailable',
      'biller_unavailable',
      'partner_unavailable',
      'rate_limited',
      'internal',
    )
  );
}

/** Says why there is no quote, and offers the step that makes the payment possible. */
export function QuoteRefusal({ error, request, renewQuote }: QuoteRefusalProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getErrorMessage = useErrorMessage();
  const remedy = getRemedy(error);

  function getAction(): ComponentProps<typeof Button> {
    if (remedy) {
      return {
        label: t(`payments.remedies.${remedy.name}.action`),
        onPress: () => navigation.dispatch(remedy.action),
      };
    }
    return isTemporaryError(error)
      ? { label: t('common.retry'), requiresNetwork: true, onPress: renewQuote }
      : { label: t('payments.review.goBack'), onPress: () => navigation.goBack() };
  }

  if (hasErrorCode(error, 'sender_name_required')) {
    return (
      <>
        <Introduction
          heading={t('payments.review.senderTitle')}
          message={t('payments.review.senderMessage')}
        />
        <NameForm currentName={null} onSaved={() => renewQuote()} />
      </>
    );
  }
  return (
    <>
      <EmptyState
        icon={remedy?.icon ?? 'alert-circle-outline'}
        tone={remedy ? 'info' : 'error'}
        title={remedy ? t(`payments.remedies.${remedy.name}.title`) : t('payments.review.refused')}
        message={getErrorMessage(error)}
        action={getAction()}
      />
      {hasErrorCode(error, ...SOURCE_UNAVAILABLE_REASONS, 'not_found') && (
        <OtherSources
          type={request.type}
          requiredKobo={'amountKobo' in request ? request.amountKobo : 0}
          excludedCardId={String(error.parameters.cardId)}
          onSelect={renewQuote}
        />
      )}
    </>
  );
}
