import type { Transaction } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { useCheckout } from '../../queries/paymentOptions';
import { useTransaction } from '../../queries/transactions';
import { hasErrorCode } from '../../services/hasErrorCode';
import { STATUS_APPEARANCE } from '../activity/statusAppearance';
import { useTransactionText } from '../activity/useTransactionText';
import { ContinueButton } from '../payments/ContinueButton';
import { SourceField } from '../payments/SourceField';
import { useSourceChoice } from '../payments/useSourceChoice';
import { Notice, QueryState, Screen } from '../ui';
import { CheckoutProblem } from './CheckoutProblem';
import { MerchantCard } from './MerchantCard';

interface CheckoutFormProps {
  checkoutId: string;
}

function OwnPayment({ initialTransaction }: { initialTransaction: Transaction }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { getStatusLabel, describeMoneyLocation } = useTransactionText();
  const { data: transaction = initialTransaction } = useTransaction(initialTransaction.id);
  return (
    <Notice
      tone={STATUS_APPEARANCE[transaction.status].tone}
      title={t('payments.checkout.ownPayment', { status: getStatusLabel(transaction) })}
      message={describeMoneyLocation(transaction)}
      action={{
        label: t('payments.result.openReceipt'),
        onPress: () => navigation.navigate('Receipt', { transactionId: transaction.id }),
      }}
    />
  );
}

/** The merchant, amount and reference come from the partner. The link supplies only checkoutId. */
export function CheckoutForm({ checkoutId }: CheckoutFormProps): ReactNode {
  const { t } = useTranslation();
  const query = useCheckout(checkoutId);
  const { source, ...sourceChoice } = useSourceChoice(
    query.data,
    query.data?.checkout.amountKobo ?? null,
  );
  const linkStatus = query.data?.transaction ? null : query.data?.checkout.status;

  if (hasErrorCode(query.error, 'checkout_not_found', 'currency_unsupported')) {
    return (
      <CheckoutProblem
        problem={query.error.code === 'checkout_not_found' ? 'unknown' : 'foreign'}
      />
    );
  }
  if (linkStatus === 'paid' || linkStatus === 'expired') {
    return <CheckoutProblem problem={linkStatus} />;
  }
  return (
    <Screen
      title={t('payments.checkout.title')}
      onRefresh={query.refetch}
      footer={
        linkStatus === 'open' && (
          <ContinueButton request={source && { type: 'checkout', checkoutId, source }} />
        )
      }
    >
      <QueryState query={query}>
        {({ checkout, transaction }) => (
          <>
            <MerchantCard checkout={checkout} />
            {transaction ? (
              <OwnPayment initialTransaction={transaction} />
            ) : (
              <SourceField {...sourceChoice} />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
