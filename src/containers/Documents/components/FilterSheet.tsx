import {
  type DocumentFilter,
  documentFilterSchema,
} from '@paraph/domain/schemas/lists';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Input } from '../../../components/Input';
import { Sheet } from '../../../components/Sheet';
import { useZodForm } from '../../../hooks/useZodForm';
import { withoutNarrowings } from '../filterWording';
import { RangeChips } from './RangeChips';
import { StatusChips } from './StatusChips';

const PEOPLE = ['recipient', 'sender'] as const;

export interface FilterSheetProps {
  visible: boolean;
  filter: DocumentFilter;
  onApply: (filter: DocumentFilter) => void;
  onClose: () => void;
}

function FilterForm({
  filter,
  onApply,
}: Pick<FilterSheetProps, 'filter' | 'onApply'>): ReactNode {
  const { t } = useTranslation('documents');
  const form = useZodForm<DocumentFilter, DocumentFilter>({
    schema: documentFilterSchema,
    initialValues: {
      ...filter,
      recipient: filter.recipient ?? '',
      sender: filter.sender ?? '',
    },
    onSubmit: ({ recipient, sender, ...chosen }) =>
      onApply({
        ...chosen,
        recipient: recipient || undefined,
        sender: sender || undefined,
      }),
  });

  return (
    <>
      <StatusChips filter={form.values} onChange={form.setValues} />
      <RangeChips filter={form.values} onChange={form.setValues} />
      <View>
        {PEOPLE.map(person => (
          <Input
            key={person}
            kind='verbatim'
            label={t(`filter.${person}`)}
            placeholder={t('filter.nameOrEmail')}
            {...form.field(person)}
          />
        ))}
      </View>
      <View className='flex-row flex-wrap gap-2'>
        <Button
          variant='secondary'
          label={t('filter.reset')}
          onPress={() =>
            onApply({ ...withoutNarrowings(filter), search: filter.search })
          }
          className='grow'
        />
        <Button
          label={t('filter.apply')}
          onPress={form.submit}
          className='grow-[3]'
        />
      </View>
    </>
  );
}

export function FilterSheet({
  visible,
  onClose,
  ...form
}: FilterSheetProps): ReactNode {
  const { t } = useTranslation('documents');
  return (
    <Sheet visible={visible} title={t('filter.title')} onClose={onClose}>
      <FilterForm {...form} />
    </Sheet>
  );
}
