import type { PointsSummary } from '@aljihu/contracts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useAppNavigation } from '../../navigation/routes';
import { Amount, Button, GradientSurface, PocketStitching, Sheet, Text } from '../ui';
import { RedeemForm } from './RedeemForm';

interface PointsBalanceCardProps {
  summary: PointsSummary;
}

export function PointsBalanceCard({ summary }: PointsBalanceCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { points, pointValueKobo, minRedeemPoints } = summary;

  function openReview(redeemedPoints: number): void {
    setIsSheetOpen(false);
    navigation.navigate('Review', { request: { type: 'cashback', points: redeemedPoints } });
  }

  return (
    <GradientSurface>
      <PocketStitching />
      <Text variant="bodyStrong" color="onNavyAccent">
        {t('payments.points.count', { count: points })}
      </Text>
      <Amount amountKobo={points * pointValueKobo} color="onNavy" />
      {points >= minRedeemPoints ? (
        <Button
          label={t('payments.points.redeem')}
          variant="onNavy"
          requiresNetwork
          style={styles.button}
          onPress={() => setIsSheetOpen(true)}
        />
      ) : (
        <Text variant="detail" color="onNavySecondary">
          {points < 0
            ? t('payments.points.negative')
            : t('payments.points.redeemFrom', { minPoints: minRedeemPoints })}
        </Text>
      )}
      <Sheet
        isOpen={isSheetOpen}
        title={t('payments.points.redeem')}
        onClose={() => setIsSheetOpen(false)}
      >
        <RedeemForm summary={summary} onSubmit={openReview} />
      </Sheet>
    </GradientSurface>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.lg },
});
