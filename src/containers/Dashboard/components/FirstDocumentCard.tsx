import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { FlaggedPage } from '../../../components/FlaggedPage';
import { HeroCard } from '../../../components/HeroCard';
import { Mark } from '../../../components/Mark';

export function FirstDocumentCard({
  onStart,
}: {
  onStart: () => void;
}): ReactNode {
  const { t } = useTranslation('dashboard');
  return (
    <HeroCard
      picture={
        <FlaggedPage>
          <Mark size={48} colour='pen' />
        </FlaggedPage>
      }
      eyebrow={t('first.eyebrow')}
      headline={t('first.headline')}
      body={t('first.body')}>
      <Button label={t('first.action')} onPress={onStart} />
    </HeroCard>
  );
}
