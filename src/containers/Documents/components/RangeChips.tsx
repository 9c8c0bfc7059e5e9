import type { DocumentFilter } from '@paraph/domain/schemas/lists';
import moment from 'moment';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../components/Chip';
import { ChipGroup } from '../../../components/ChipGroup';
import { useDevice } from '../../../core/device/DeviceContext';
import { formatDate } from '../../../utils/dates';

const ROLLING_DAYS = [1, 7, 30, 90];

type Range = Pick<DocumentFilter, 'from' | 'to' | 'lastDays'>;

// A bare day is read in the phone's time zone by moment, but as UTC by Date.
const toDate = (day: string | undefined): Date => moment(day).toDate();

interface RangeChipsProps {
  filter: Range;
  onChange: (range: Range) => void;
}

/** A range that moves with the calendar, or one between fixed days. */
export function RangeChips({ filter, onChange }: RangeChipsProps): ReactNode {
  const { t } = useTranslation('documents');
  const { DatePicker } = useDevice();
  const [picking, setPicking] = useState<'from' | 'to' | null>(null);
  const { from, to, lastDays } = filter;

  const setRolling = (days: number | undefined): void =>
    onChange({ from: undefined, to: undefined, lastDays: days });

  return (
    <ChipGroup label={t('filter.created')}>
      <Chip
        label={t('range.any')}
        selected={!from && !to && !lastDays}
        onPress={() => setRolling(undefined)}
      />
      {ROLLING_DAYS.map(count => (
        <Chip
          key={count}
          label={t('range.lastDays', { count })}
          selected={lastDays === count}
          onPress={() => setRolling(count)}
        />
      ))}
      <Chip
        icon='calendar-start-outline'
        label={
          from ? t('range.since', { from: formatDate(from) }) : t('range.start')
        }
        selected={!!from}
        onPress={() => setPicking('from')}
      />
      <Chip
        icon='calendar-end-outline'
        label={to ? t('range.until', { to: formatDate(to) }) : t('range.end')}
        selected={!!to}
        onPress={() => setPicking('to')}
      />
      {picking && (
        <DatePicker
          visible
          date={toDate(filter[picking] ?? to)}
          minimumDate={picking === 'to' && from ? toDate(from) : undefined}
          maximumDate={toDate(picking === 'from' ? to : undefined)}
          onCancel={() => setPicking(null)}
          onConfirm={date => {
            setPicking(null);
            onChange({
              [picking]: moment(date).format('YYYY-MM-DD'),
              lastDays: undefined,
            });
          }}
        />
      )}
    </ChipGroup>
  );
}
