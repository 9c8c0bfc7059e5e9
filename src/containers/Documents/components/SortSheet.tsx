import type { DocumentFilter } from '@paraph/domain/schemas/lists';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '../../../components/ChoiceRow';
import { Sheet } from '../../../components/Sheet';
import type { FilterSheetProps } from './FilterSheet';

const ORDERS: Pick<DocumentFilter, 'sort' | 'direction'>[] = [
  { sort: 'updated', direction: 'desc' },
  { sort: 'updated', direction: 'asc' },
  { sort: 'created', direction: 'desc' },
  { sort: 'created', direction: 'asc' },
  { sort: 'expiry', direction: 'asc' },
  { sort: 'expiry', direction: 'desc' },
];

export function SortSheet({
  visible,
  filter,
  onApply,
  onClose,
}: FilterSheetProps): ReactNode {
  const { t } = useTranslation('documents');
  return (
    <Sheet flush visible={visible} title={t('sort.title')} onClose={onClose}>
      {ORDERS.map(({ sort, direction }) => (
        <ChoiceRow
          key={`${sort} ${direction}`}
          title={t(`sort.${sort}.${direction}`)}
          checked={filter.sort === sort && filter.direction === direction}
          onPress={() => onApply({ ...filter, sort, direction })}
        />
      ))}
    </Sheet>
  );
}
