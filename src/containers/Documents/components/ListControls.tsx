import type { DocumentFilter } from '@paraph/domain/schemas/lists';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SearchInput } from '../../../components/SearchInput';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { isNarrowed } from '../filterWording';
import { FilterBar } from './FilterBar';

const SCOPES: DocumentFilter['scope'][] = ['mine', 'team'];

interface ListControlsProps {
  filter: DocumentFilter;
  canSeeTeam: boolean;
  onChange: (filter: DocumentFilter) => void;
}

export function ListControls({
  filter,
  canSeeTeam,
  onChange,
}: ListControlsProps): ReactNode {
  const { t } = useTranslation('documents');
  return (
    <View className='gap-2 px-4 pb-3'>
      {canSeeTeam && (
        <SegmentedControl
          label={t('scopes.label')}
          options={SCOPES.map(value => ({
            value,
            label: t(`scopes.${value}`),
          }))}
          value={filter.scope}
          onChange={scope => onChange({ ...filter, scope })}
        />
      )}
      <SearchInput
        label={t('search.label')}
        placeholder={t('search.placeholder')}
        value={filter.search ?? ''}
        onChangeText={search =>
          onChange({ ...filter, search: search || undefined })
        }
      />
      {isNarrowed(filter) && <FilterBar filter={filter} onChange={onChange} />}
    </View>
  );
}
