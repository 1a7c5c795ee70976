import { ApiError, formatNaira, type Quote } from '@aljihu/contracts';
import { usePreventRemove } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationError } from '../../components/review/ConfirmationError';
import { QuoteRefusal } from '../../components/review/QuoteRefusal';
import { QuoteSummary } from '../../components/review/QuoteSummary';
import { UnansweredAttempts } from '../../components/payments/UnansweredAttempts';
import { Button, QueryState, Screen, useToast } from '../../components/ui';
import { useRefocusEffect } from '../../hooks/useRefocusEffect';
import { createResultReset } from '../../navigation/createResultReset';
import type { ScreenProps } from '../../navigation/routes';
import { useConfirmPayment } from '../../queries/paymentAttempts';
import { useQuote } from '../../queries/quotes';

export function ReviewScreen({ route, navigation }: ScreenProps<'Review'>): ReactNode {
  const { t } = useTranslation();
  const { showInfo } = useToast();
  const { request, idempotencyKey, query, renewQuote } = useQuote(route.params.request);
  const confirmation = useConfirmPayment();
  const { data: result, variables, isSuccess: isSubmitted, isPending: isSubmitting } = confirmation;
  const isBusy = isSubmitting || isSubmitted || query.isFetching;

  usePreventRemove(isSubmitting, () => showInfo(t('payments.review.waitForResult')));

  // Another screen can have added a card, set up recovery or raised a limit.
  useRefocusEffect(() => {
    if (!isBusy) {
      confirmation.reset();
      renewQuote();
    }
  });

  useEffect(() => {
    if (isSubmitted) {
      navigation.dispatch(
        createResultReset(
          result ? { transaction: result.transaction } : { attempt: variables.attempt },
        ),
      );
    }
  }, [isSubmitted, navigation, result, variables]);

  function getConfirmLabel({ type, totalKobo }: Quote): string {
    return t(type === 'cashback' ? 'payments.review.redeem' : 'payments.review.pay', {
      total: formatNaira(totalKobo),
    });
  }

  function confirmQuote(quote: Quote): void {
    const { id: quoteId, expiresAt, duplicate, sources, ...payment } = quote;
    confirmation.mutate(
      {
        attempt: { quoteId, idempotencyKey, request, payment },
        promptMessage: getConfirmLabel(quote),
      },
      // The new quote has the current price, or repeats the refusal with its remedy.
      { onError: (error) => error instanceof ApiError && renewQuote() },
    );
  }

  const quote = query.data;
  const footer = quote && (
    <>
      <ConfirmationError error={confirmation.error} />
      <Button
        label={getConfirmLabel(quote)}
        icon="finger-print"
        isLoading={isBusy}
        requiresNetwork
        onPress={() => confirmQuote(quote)}
      />
    </>
  );

  return (
    <Screen title={t('payments.review.title')} footer={footer}>
      <UnansweredAttempts />
      {query.error ? (
        <QuoteRefusal error={query.error} request={request} renewQuote={renewQuote} />
      ) : (
        <QueryState query={query}>
          {(quote) => (
            <QuoteSummary
              quote={quote}
              heading={t(`payments.review.headings.${request.type}`)}
              isDisabled={isBusy}
              onSelectSource={renewQuote}
            />
          )}
        </QueryState>
      )}
    </Screen>
  );
}
