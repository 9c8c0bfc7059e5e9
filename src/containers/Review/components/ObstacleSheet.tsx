import { FREE_PLAN_YEARLY_SENDS } from '@paraph/domain/limits';
import type { SendProblem, SendStep } from '@paraph/domain/rules/sendProblems';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import type { IconName } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import type { Obstacle } from '../hooks/useSend';

/** Fixing these brings up the rest, and thousands of rows would help nobody. */
const MAX_PROBLEMS_SHOWN = 10;

const STEP_ICONS: Record<SendStep, IconName> = {
  file: 'file-document-outline',
  recipients: 'account-outline',
  fields: 'signature-freehand',
  review: 'text-box-edit-outline',
};

interface ObstacleSheetProps {
  obstacle: Obstacle | null;
  onFix: (problem: SendProblem) => void;
  onRetry: () => void;
  onClose: () => void;
}

export function ObstacleSheet({
  obstacle,
  onFix,
  onRetry,
  onClose,
}: ObstacleSheetProps): ReactNode {
  const { t } = useTranslation(['review', 'common']);

  return (
    <Sheet
      visible={obstacle !== null}
      title={obstacle ? t(`obstacle.${obstacle.kind}`) : ''}
      flush={obstacle?.kind === 'problems'}
      onClose={onClose}>
      {obstacle?.kind === 'problems' &&
        obstacle.problems.slice(0, MAX_PROBLEMS_SHOWN).map((problem, index) => (
          <Row
            key={index}
            icon={STEP_ICONS[problem.step]}
            title={problem.message}
            onPress={() => {
              onClose();
              onFix(problem);
            }}
          />
        ))}
      {obstacle?.kind === 'quota' && (
        <>
          <Text colour='muted' className='mb-2'>
            {t('obstacle.quotaBody', { limit: FREE_PLAN_YEARLY_SENDS })}
          </Text>
          <Button label={t('obstacle.keepDraft')} onPress={onClose} />
        </>
      )}
      {obstacle?.kind === 'failed' && (
        <>
          <Text role='alert' colour='muted' className='mb-2'>
            {obstacle.message}
          </Text>
          <Button label={t('common:retry')} onPress={onRetry} />
          <Button
            variant='secondary'
            label={t('obstacle.keepDraft')}
            onPress={onClose}
          />
        </>
      )}
    </Sheet>
  );
}
