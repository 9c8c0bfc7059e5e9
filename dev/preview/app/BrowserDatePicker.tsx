import moment from 'moment';
import type { ReactNode } from 'react';

import type { DatePickerProps } from '../../../src/core/device/types';

function dayOf(date: Date | undefined): string | undefined {
  return date && moment(date).format('YYYY-MM-DD');
}

export function BrowserDatePicker({
  visible,
  date,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactNode {
  if (!visible) {
    return null;
  }
  return (
    <dialog
      ref={dialog => dialog?.showModal()}
      onCancel={onCancel}
      style={{ padding: 24, borderRadius: 16 }}>
      <input
        type='date'
        aria-label='Date'
        defaultValue={dayOf(date)}
        min={dayOf(minimumDate)}
        max={dayOf(maximumDate)}
        onChange={({ target }) =>
          target.value &&
          target.validity.valid &&
          onConfirm(moment(target.value).toDate())
        }
      />
    </dialog>
  );
}
