import { CARD_BRAND_NAMES, formatCardLabel, type Card } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../../constants/theme';
import { Badge, SpringPressable, Text, Wordmark } from '../ui';
import { CardFace } from './CardFace';
import { useIsCardExpired } from './useIsCardExpired';

type PrintedField = 'brand' | 'last4' | 'bankName' | 'expiryMonth' | 'expiryYear';

export interface CardTileProps {
  /** A Card, or a tokenized card that is not yet added. */
  card: Pick<Card, PrintedField> & Partial<Card>;
  onPress?: () => void;
}

const BRAND_GRADIENTS = { verve: 'navy', mastercard: 'plum', visa: 'blue' } as const;
const STATE_BADGES = {
  frozen: { tone: 'info', icon: 'snow' },
  expired: { tone: 'error', icon: 'alert-circle' },
} as const;

function formatExpiry({ expiryMonth, expiryYear }: CardTileProps['card']): string {
  return `${String(expiryMonth).padStart(2, '0')}/${String(expiryYear).slice(-2)}`;
}

export function CardTile({ card, onPress }: CardTileProps): ReactNode {
  const { t } = useTranslation();
  const isExpired = useIsCardExpired(card);
  const frozenState = card.frozen ? 'frozen' : null;
  const state = isExpired ? 'expired' : frozenState;
  const stateLabel = state && t(`cards.states.${state}`);
  const isIssued = card.kind === 'issued';
  const activeGradient = isIssued ? 'green' : BRAND_GRADIENTS[card.brand];
  const issuerName = isIssued ? t('cards.issuedCard') : card.bankName;
  const accessibilityLabel = [card.nickname, issuerName, formatCardLabel(card), stateLabel]
    .filter(Boolean)
    .join(', ');

  const face = (
    <CardFace
      gradient={state ? 'slate' : activeGradient}
      last4={card.last4}
      header={
        <>
          <View style={styles.names}>
            {isIssued ? (
              <Wordmark color="onNavy" size={sizes.iconLarge} />
            ) : (
              <Text variant="section" color="onNavy">
                {card.bankName}
              </Text>
            )}
            {Boolean(card.nickname) && <Text color="onNavySecondary">{card.nickname}</Text>}
          </View>
          {state && <Badge label={t(`cards.states.${state}`)} {...STATE_BADGES[state]} />}
        </>
      }
      footer={
        <>
          <Text variant="label" color="onNavySecondary">
            {t('cards.expiry', { date: formatExpiry(card) })}
          </Text>
          <Text variant="section" color="onNavy">
            {CARD_BRAND_NAMES[card.brand]}
          </Text>
        </>
      }
    />
  );

  return onPress ? (
    <SpringPressable accessibilityLabel={accessibilityLabel} onPress={onPress}>
      {face}
    </SpringPressable>
  ) : (
    <View accessible accessibilityRole="image" accessibilityLabel={accessibilityLabel}>
      {face}
    </View>
  );
}

const styles = StyleSheet.create({
  names: { flex: 1, alignItems: 'flex-start' },
});
