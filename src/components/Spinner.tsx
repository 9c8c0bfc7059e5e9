import type { ColourName } from '@paraph/domain/look/palette';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useColours } from '../styles/theme';

interface SpinnerProps {
  size?: 'small' | 'large';
  colour?: ColourName;
}

export function Spinner({ size, colour = 'muted' }: SpinnerProps): ReactNode {
  const { t } = useTranslation();
  const colours = useColours();
  return (
    <ActivityIndicator
      accessibilityLabel={t('loading')}
      size={size}
      color={colours[colour]}
    />
  );
}
