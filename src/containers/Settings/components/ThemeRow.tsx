import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '../../../components/ChoiceRow';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { THEME_CHOICES, useAppTheme } from '../../../styles/theme';

export function ThemeRow(): ReactNode {
  const { t } = useTranslation('settings', { keyPrefix: 'theme' });
  const theme = useAppTheme();
  const [isChoosing, setChoosing] = useState(false);

  return (
    <>
      <Row
        icon='theme-light-dark'
        title={t('title')}
        subtitle={t(theme.choice)}
        onPress={() => setChoosing(true)}
      />
      <Sheet
        flush
        visible={isChoosing}
        title={t('title')}
        onClose={() => setChoosing(false)}>
        {THEME_CHOICES.map(choice => (
          <ChoiceRow
            key={choice}
            title={t(choice)}
            checked={theme.choice === choice}
            onPress={() => theme.choose(choice)}
          />
        ))}
      </Sheet>
    </>
  );
}
