import { formatPhoneNumber, isRailCredit, type Payment } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../../constants/theme';
import { TYPE_APPEARANCE } from '../activity/typeAppearance';
import { Avatar, DetailRow, Divider, IconCircle, Row, Surface, Text } from '../ui';

interface PayeeCardProps {
  payment: Payment;
}

/** Who receives the payment. The bank is as prominent as the name: one number can be at two banks. */
export function PayeeCard({ payment }: PayeeCardProps): ReactNode {
  const { t } = useTranslation();
  const { type, target, targetName, provider, plan, meter, redeemedPoints } = payment;
  const name = isRailCredit(type)
    ? t('payments.review.yourRail')
    : (targetName ?? formatPhoneNumber(target));
  const fields = [
    { name: 'plan', value: plan?.name },
    { name: 'meterType', value: meter && t(`activity.meterTypes.${meter.type}`) },
    { name: 'address', value: meter?.address },
    { name: 'merchantReference', value: payment.merchantReference },
    { name: 'redeemedPoints', value: redeemedPoints > 0 && String(redeemedPoints) },
    { name: 'sender', value: payment.senderName },
    { name: 'note', value: payment.note },
  ] as const;

  return (
    <Surface>
      <Row accessible>
        {type === 'transfer' || type === 'checkout' ? (
          <Avatar name={name} size={sizes.touchTarget} />
        ) : (
          <IconCircle {...TYPE_APPEARANCE[type]} size={sizes.touchTarget} />
        )}
        <View style={styles.payee}>
          <Text variant="section">{name}</Text>
          {provider && (
            <Row gap="sm" style={styles.account}>
              <Text variant="bodyStrong" color="accent">
                {provider.name}
              </Text>
              {targetName !== null && <Text color="textSecondary">{target}</Text>}
            </Row>
          )}
        </View>
      </Row>
      {fields.some(({ value }) => value) && <Divider />}
      {fields.map(({ name, value }) =>
        value ? <DetailRow key={name} label={t(`activity.fields.${name}`)} value={value} /> : null,
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  payee: { flex: 1 },
  account: { flexWrap: 'wrap', rowGap: 0 },
});
