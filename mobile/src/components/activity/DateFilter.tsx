import { getLagosDay, getLagosDayStart } from '@aljihu/contracts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormats } from '../../i18n/useDateFormats';
import { useLanguage } from '../../i18n/useLanguage';
import { usePlatform } from '../../platform/usePlatform';
import { Button, Chip, ChipGroup, ListGroup, ListRow, useTheme } from '../ui';
import { DATE_PRESETS, findPreset, getPresetRange, type DateRange } from './dateRanges';
import { FilterChip } from './FilterChip';

interface DateFilterProps {
  range: DateRange;
  onChange: (change: DateRange) => void;
}

const RANGE_BOUNDS = ['fromDay', 'toDay'] as const;

function CustomRangeFields({ range, onChange }: DateFilterProps): ReactNode {
  const { t } = useTranslation();
  const { DatePicker } = usePlatform();
  const { colorScheme } = useTheme();
  const { formatDate } = useDateFormats();
  const language = useLanguage();
  const [today] = useState(() => getLagosDay(Date.now()));
  const [editedBound, setEditedBound] = useState<keyof DateRange | null>(null);
  const minimumDay = editedBound === 'toDay' ? range.fromDay : null;
  const maximumDay = (editedBound === 'fromDay' ? range.toDay : null) ?? today;

  return (
    <>
      <ListGroup>
        {RANGE_BOUNDS.map((bound) => (
          <ListRow
            key={bound}
            title={t(`activity.dates.${bound}`)}
            value={
              range[bound] ? formatDate(getLagosDayStart(range[bound])) : t('activity.dates.choose')
            }
            onPress={() => setEditedBound(bound)}
          />
        ))}
      </ListGroup>
      {editedBound && (
        <DatePicker
          key={editedBound}
          day={range[editedBound] ?? maximumDay}
          minimumDay={minimumDay ?? undefined}
          maximumDay={maximumDay}
          language={language}
          colorScheme={colorScheme}
          onSelect={(day) => {
            setEditedBound(null);
            onChange({ [editedBound]: day });
          }}
          onDismiss={() => setEditedBound(null)}
        />
      )}
    </>
  );
}

export function DateFilter({ range, onChange }: DateFilterProps): ReactNode {
  const { t } = useTranslation();
  const { formatShortDate } = useDateFormats();
  const selectedPreset = findPreset(range);

  function getValueLabel(): string | undefined {
    if (selectedPreset) {
      return selectedPreset === 'any' ? undefined : t(`activity.dates.${selectedPreset}`);
    }
    const [fromDate, toDate] = RANGE_BOUNDS.map(
      (bound) => range[bound] && formatShortDate(getLagosDayStart(range[bound])),
    );
    if (fromDate && toDate) {
      return `${fromDate} – ${toDate}`;
    }
    return fromDate
      ? t('activity.dates.since', { date: fromDate })
      : t('activity.dates.until', { date: toDate });
  }

  return (
    <FilterChip name={t('activity.fields.date')} valueLabel={getValueLabel()}>
      {(closeSheet) => (
        <>
          <ChipGroup>
            {DATE_PRESETS.map((preset) => (
              <Chip
                key={preset}
                label={t(`activity.dates.${preset}`)}
                isSelected={preset === selectedPreset}
                onPress={() => {
                  onChange(getPresetRange(preset));
                  closeSheet();
                }}
              />
            ))}
          </ChipGroup>
          <CustomRangeFields range={range} onChange={onChange} />
          <Button label={t('common.done')} onPress={closeSheet} />
        </>
      )}
    </FilterChip>
  );
}
