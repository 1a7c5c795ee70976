import { cleanPastedText, formatNaira, type PointsSummary } from '@aljihu/contracts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, TextField } from '../ui';

interface RedeemFormProps {
  summary: PointsSummary;
  onSubmit: (points: number) => void;
}

const WHOLE_NUMBER = /^(\d+|\d{1,3}(,\d{3})+)$/;
const MAX_TEXT_LENGTH = 12;

export function RedeemForm({
  summary: { points, pointValueKobo, minRedeemPoints },
  onSubmit,
}: RedeemFormProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState(String(points));
  const numberText = cleanPastedText(text);
  const enteredPoints = Number(numberText.replaceAll(',', ''));

  function getError(): string | null {
    if (!WHOLE_NUMBER.test(numberText)) {
      return t('payments.points.wholeNumber');
    }
    if (enteredPoints < minRedeemPoints) {
      return t('payments.errors.points_below_minimum', { minPoints: minRedeemPoints });
    }
    return enteredPoints > points ? t('payments.errors.insufficient_points', { points }) : null;
  }

  const error = getError();
  return (
    <>
      <TextField
        label={t('payments.points.redeemLabel')}
        value={text}
        error={error}
        hint={
          error
            ? null
            : t('payments.points.redeemValue', {
                amount: formatNaira(enteredPoints * pointValueKobo),
              })
        }
        keyboardType="number-pad"
        autoComplete="off"
        maxLength={MAX_TEXT_LENGTH}
        selectTextOnFocus
        onChangeText={setText}
      />
      <Button
        label={t('common.continue')}
        isDisabled={error !== null}
        requiresNetwork
        onPress={() => onSubmit(enteredPoints)}
      />
    </>
  );
}
