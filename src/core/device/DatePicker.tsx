import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import { useAppTheme } from '../../styles/theme';
import type { DatePickerProps } from './types';

// Without this, iOS turns the screen upright to show the picker.
const EITHER_WAY_UP = { supportedOrientations: ['portrait', 'landscape'] };

export function DatePicker({ visible, ...choice }: DatePickerProps): ReactNode {
  const { t } = useTranslation();
  const { isDark, colours } = useAppTheme();

  return (
    <DateTimePickerModal
      {...choice}
      isVisible={visible}
      mode='date'
      isDarkModeEnabled={isDark}
      themeVariant={isDark ? 'dark' : 'light'}
      buttonTextColorIOS={colours.ink}
      confirmTextIOS={t('done')}
      cancelTextIOS={t('cancel')}
      modalPropsIOS={EITHER_WAY_UP}
    />
  );
}
