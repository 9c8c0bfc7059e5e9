import { extensionProblem, latestExpiry } from '@paraph/domain/rules/schedule';
import moment from 'moment';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { ChipGroup } from '../../../components/ChipGroup';
import { DetailRow } from '../../../components/DetailRow';
import { FormError } from '../../../components/FormError';
import { showToast } from '../../../components/toast';
import { useDevice } from '../../../core/device/DeviceContext';
import { useNow } from '../../../hooks/useNow';
import { useTask } from '../../../hooks/useTask';
import { useExtendMutation } from '../../../reducers/documentsApi';
import { formatDate, formatDateTime } from '../../../utils/dates';

const USUAL_DAYS = [7, 14, 30] as const;

interface ExtendFormProps {
  documentId: string;
  currentExpiry: string;
  onDone: () => void;
}

/** Moves the expiry by whole days, so it keeps its time of day. */
export function ExtendForm({
  documentId,
  currentExpiry,
  onDone,
}: ExtendFormProps): ReactNode {
  const { t } = useTranslation('documentDetail');
  const { DatePicker } = useDevice();
  const now = useNow();
  const [extend] = useExtendMutation();
  const [days, setDays] = useState<number>(USUAL_DAYS[0]);
  const [isPicking, setPicking] = useState(false);

  const expiryPlus = (count: number): Date =>
    moment(currentExpiry).add(count, 'days').toDate();
  const mostDays = moment(latestExpiry(now)).diff(currentExpiry, 'days');
  const newExpiry = expiryPlus(days);
  const problem = extensionProblem(currentExpiry, newExpiry, now);

  const save = useTask(async () => {
    await extend({ documentId, expiresAt: newExpiry.toISOString() }).unwrap();
    showToast(t('extend.done', { date: formatDate(newExpiry) }));
    onDone();
  });

  const pick = (date: Date): void => {
    setPicking(false);
    setDays(moment(date).diff(moment(currentExpiry).startOf('day'), 'days'));
  };

  return (
    <>
      <ChipGroup label={t('extend.by')}>
        {USUAL_DAYS.map(count => (
          <Chip
            key={count}
            label={t('days', { count })}
            selected={days === count}
            disabled={count > mostDays}
            onPress={() => setDays(count)}
          />
        ))}
        <Chip
          icon='calendar-outline'
          label={t('extend.pick')}
          selected={USUAL_DAYS.every(count => count !== days)}
          disabled={mostDays < 1}
          onPress={() => setPicking(true)}
        />
      </ChipGroup>
      <View className='rounded-lg border border-line'>
        <DetailRow
          label={t('extend.current')}
          value={formatDateTime(currentExpiry)}
        />
        <View className='h-px bg-line' />
        <DetailRow label={t('extend.next')} value={formatDateTime(newExpiry)} />
      </View>
      <FormError message={problem ?? save.failure} />
      <Button
        label={t('extend.confirm')}
        busy={save.isRunning}
        disabled={problem !== null}
        onPress={save.run}
      />
      <DatePicker
        visible={isPicking}
        date={expiryPlus(Math.min(days, mostDays))}
        minimumDate={expiryPlus(1)}
        maximumDate={expiryPlus(mostDays)}
        onConfirm={pick}
        onCancel={() => setPicking(false)}
      />
    </>
  );
}
