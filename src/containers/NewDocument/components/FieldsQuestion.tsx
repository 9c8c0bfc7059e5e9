import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import type { FieldsAnswer } from '../hooks/useSources';

interface FieldsQuestionProps {
  visible: boolean;
  fieldCount: number;
  onAnswer: (answer: FieldsAnswer) => void;
}

export function FieldsQuestion({
  visible,
  fieldCount,
  onAnswer,
}: FieldsQuestionProps): ReactNode {
  const { t } = useTranslation('newDocument');
  return (
    <Sheet
      visible={visible}
      title={t('fields.title')}
      onClose={() => onAnswer('cancel')}>
      <Text colour='muted' className='mb-2'>
        {t('fields.body', { count: fieldCount })}
      </Text>
      <Button label={t('fields.keep')} onPress={() => onAnswer('keep')} />
      <Button
        variant='secondary'
        label={t('fields.delete')}
        onPress={() => onAnswer('delete')}
      />
    </Sheet>
  );
}
