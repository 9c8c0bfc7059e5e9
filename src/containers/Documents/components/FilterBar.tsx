import {
  type DocumentFilter,
  pinNameSchema,
} from '@paraph/domain/schemas/lists';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { NameSheet } from '../../../components/NameSheet';
import { showToast } from '../../../components/toast';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { usePinFilterMutation } from '../../../reducers/dashboardApi';
import { describeFilter, narrowingsOf } from '../filterWording';

interface FilterBarProps {
  filter: DocumentFilter;
  onChange: (filter: DocumentFilter) => void;
}

/** What narrows the list, each part removable, and "Pin filter". */
export function FilterBar({ filter, onChange }: FilterBarProps): ReactNode {
  const { t } = useTranslation('documents');
  const isOnline = useIsOnline();
  const [pinFilter] = usePinFilterMutation();
  const [isPinning, setPinning] = useState(false);

  const pin = async (name: string): Promise<void> => {
    await pinFilter({ name, query: filter }).unwrap();
    showToast(t('pin.done'));
  };

  return (
    <View className='-mb-1 flex-row flex-wrap gap-x-2'>
      {narrowingsOf(filter).map(({ label, undo }) => (
        <Chip
          key={label}
          selected
          icon='close'
          label={label}
          hint={t('filter.removeHint')}
          onPress={() => onChange({ ...filter, ...undo })}
        />
      ))}
      <Chip
        icon='pin-outline'
        disabled={!isOnline}
        label={t('pin.title')}
        onPress={() => setPinning(true)}
      />
      <NameSheet
        visible={isPinning}
        title={t('pin.title')}
        intro={t('pin.intro')}
        schema={pinNameSchema}
        initialName={describeFilter(filter)}
        submitLabel={t('pin.confirm')}
        onSubmit={pin}
        onClose={() => setPinning(false)}
      />
    </View>
  );
}
