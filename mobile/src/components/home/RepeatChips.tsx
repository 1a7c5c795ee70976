import {
  formatNaira,
  formatPhoneNumber,
  getRepeatRequest,
  type RepeatChip,
} from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { useAppNavigation } from '../../navigation/routes';
import { TYPE_APPEARANCE } from '../activity/typeAppearance';
import { ChipGroup, IconCircle, Section, SpringPressable, Text, useTheme } from '../ui';

interface RepeatChipsProps {
  chips: RepeatChip[];
}

function RepeatButton({ chip }: { chip: RepeatChip }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const request = getRepeatRequest(chip);
  const purchase = chip.plan?.name ?? formatNaira(chip.amountKobo);
  const customer = `${chip.provider.name} · ${formatPhoneNumber(chip.target)}`;

  return (
    request && (
      <SpringPressable
        accessibilityLabel={t('payments.home.repeatLabel', {
          type: t(`activity.types.${chip.type}`),
          purchase,
          customer,
        })}
        onPress={() => navigation.navigate('Review', { request })}
        style={[styles.chip, { backgroundColor: colors.surface, borderColor: colors.divider }]}
      >
        <IconCircle {...TYPE_APPEARANCE[chip.type]} />
        <View>
          <Text variant="label">{purchase}</Text>
          <Text variant="caption" color="textSecondary">
            {customer}
          </Text>
        </View>
      </SpringPressable>
    )
  );
}

/** Recent purchases. One tap opens Review with a fresh quote. */
export function RepeatChips({ chips }: RepeatChipsProps): ReactNode {
  const { t } = useTranslation();
  return (
    chips.length > 0 && (
      <Section title={t('payments.home.repeat')}>
        <ChipGroup isScrollable>
          {chips.map((chip) => (
            <RepeatButton key={`${chip.type}:${chip.target}`} chip={chip} />
          ))}
        </ChipGroup>
      </Section>
    )
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingRight: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.round,
  },
});
