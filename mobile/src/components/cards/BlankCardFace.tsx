import { CARD_BRAND_NAMES } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../ui';
import { CardFace } from './CardFace';

const ACCEPTED_BRANDS = Object.values(CARD_BRAND_NAMES).join('  ·  ');

export function BlankCardFace(): ReactNode {
  const { t } = useTranslation();
  return (
    <CardFace
      gradient="navy"
      header={
        <Text variant="section" color="onNavy">
          {t('cards.add.blankCard')}
        </Text>
      }
      footer={
        <Text variant="label" color="onNavySecondary">
          {ACCEPTED_BRANDS}
        </Text>
      }
    />
  );
}
