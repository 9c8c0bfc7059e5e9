import {
  EXPIRING_SOON_DAYS,
  MAX_EXPIRY_DAYS,
  MIN_EXPIRY_DAYS,
} from '@paraph/domain/limits';
import { clamp } from '@paraph/domain/rules/fieldGeometry';
import { expiryAfter } from '@paraph/domain/rules/schedule';
import type { RequestSettings } from '@paraph/domain/schemas/drafts';
import moment from 'moment';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { Stepper } from '../../../components/Stepper';
import { SwitchRow } from '../../../components/SwitchRow';
import { useDevice } from '../../../core/device/DeviceContext';
import { formatDate } from '../../../utils/dates';

const DEFAULT_REMINDER_DAYS = 3;

interface TimingProps {
  settings: RequestSettings;
  onChange: (patch: Partial<RequestSettings>) => void;
}

export function Timing({ settings, onChange }: TimingProps): ReactNode {
  const { t } = useTranslation('review');
  const { DatePicker } = useDevice();
  const [isPicking, setPicking] = useState(false);
  const { expiresInDays, alertDaysBefore, reminderEveryDays } = settings;
  // Noon, so that neither a render nor summer time moves the picker's dates.
  const today = moment({ hour: 12 }).toDate();
  const expiry = expiryAfter(today, expiresInDays);

  /** The alert always comes before the expiry. */
  function setDays(expiryDays: number, alertDays: number): void {
    onChange({
      expiresInDays: expiryDays,
      alertDaysBefore: Math.min(alertDays, expiryDays - 1),
    });
  }

  function pickDate(date: Date): void {
    const days = moment(date)
      .startOf('day')
      .diff(moment().startOf('day'), 'days');
    setPicking(false);
    setDays(clamp(days, MIN_EXPIRY_DAYS, MAX_EXPIRY_DAYS), alertDaysBefore);
  }

  return (
    <>
      <RowGroup caption={t('timing.caption')}>
        <Stepper
          title={t('timing.expiresIn')}
          value={expiresInDays}
          min={MIN_EXPIRY_DAYS}
          max={MAX_EXPIRY_DAYS}
          onChange={days => setDays(days, alertDaysBefore)}
        />
        <Row
          title={t('timing.expiryDate')}
          subtitle={formatDate(expiry)}
          trailing={<Icon name='calendar-outline' />}
          onPress={() => setPicking(true)}
        />
        <SwitchRow
          title={t('timing.alert')}
          value={alertDaysBefore > 0}
          disabled={expiresInDays === MIN_EXPIRY_DAYS && alertDaysBefore === 0}
          onChange={isOn =>
            setDays(expiresInDays, isOn ? EXPIRING_SOON_DAYS : 0)
          }
        />
        {alertDaysBefore > 0 && (
          <Stepper
            title={t('timing.alertDays')}
            value={alertDaysBefore}
            min={1}
            max={expiresInDays - 1}
            onChange={days => setDays(expiresInDays, days)}
          />
        )}
        <SwitchRow
          title={t('timing.reminders')}
          value={reminderEveryDays !== null}
          onChange={isOn =>
            onChange({ reminderEveryDays: isOn ? DEFAULT_REMINDER_DAYS : null })
          }
        />
        {reminderEveryDays !== null && (
          <Stepper
            title={t('timing.reminderDays')}
            value={reminderEveryDays}
            min={1}
            max={MAX_EXPIRY_DAYS}
            onChange={days => onChange({ reminderEveryDays: days })}
          />
        )}
      </RowGroup>
      <DatePicker
        visible={isPicking}
        date={expiry}
        minimumDate={expiryAfter(today, MIN_EXPIRY_DAYS)}
        maximumDate={expiryAfter(today, MAX_EXPIRY_DAYS)}
        onConfirm={pickDate}
        onCancel={() => setPicking(false)}
      />
    </>
  );
}
