import { formatNaira, type Transaction } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormats } from '../../i18n/useDateFormats';
import { CopyRow, DetailRow, Divider, ListGroup, Surface } from '../ui';
import { listFundingFields, listPayeeFields, listReferenceFields } from './receiptFields';

interface ReceiptDetailsProps {
  transaction: Transaction;
}

export function ReceiptDetails({ transaction }: ReceiptDetailsProps): ReactNode {
  const { t } = useTranslation();
  const dateFormats = useDateFormats();
  return (
    <>
      <Surface>
        {listPayeeFields(transaction, t, dateFormats).map((field) => (
          <DetailRow key={field.label} {...field} />
        ))}
        <Divider />
        {listFundingFields(transaction, t).map((field) => (
          <DetailRow key={field.label} {...field} />
        ))}
        <DetailRow
          label={t('activity.fields.total')}
          value={formatNaira(transaction.totalKobo)}
          isEmphasized
        />
      </Surface>
      <ListGroup>
        {listReferenceFields(transaction, t).map(({ label, value }) => (
          <CopyRow
            key={label}
            label={label}
            value={value}
            actionLabel={t('activity.receipt.copyField', { label })}
          />
        ))}
      </ListGroup>
    </>
  );
}
