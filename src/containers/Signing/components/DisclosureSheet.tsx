import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DisclosureText } from '../../../components/DisclosureText';
import { Sheet } from '../../../components/Sheet';

interface DisclosureSheetProps {
  visible: boolean;
  onClose: () => void;
}

export function DisclosureSheet(sheet: DisclosureSheetProps): ReactNode {
  const { t } = useTranslation('signing');
  return (
    <Sheet {...sheet} title={t('consent.title')}>
      <DisclosureText />
    </Sheet>
  );
}
