import {
  type DocumentFilter,
  pinNameSchema,
  type PinnedFilter,
} from '@paraph/domain/schemas/lists';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { IconButton } from '../../../components/IconButton';
import { NameSheet } from '../../../components/NameSheet';
import { RowGroup } from '../../../components/RowGroup';
import { RowText } from '../../../components/RowText';
import {
  useRemovePinMutation,
  useRenamePinMutation,
} from '../../../reducers/dashboardApi';
import { SectionTitle } from './SectionTitle';

function EditablePin({ pin: { id, name } }: { pin: PinnedFilter }): ReactNode {
  const { t } = useTranslation(['dashboard', 'common']);
  const [renamePin] = useRenamePinMutation();
  const [removePin] = useRemovePinMutation();
  const [sheet, setSheet] = useState<'rename' | 'remove' | null>(null);
  const close = (): void => setSheet(null);

  return (
    <View className='flex-row items-center py-1 pl-4 pr-2'>
      <RowText title={name} />
      <IconButton
        icon='pencil-outline'
        label={t('pins.rename', { name })}
        onPress={() => setSheet('rename')}
      />
      <IconButton
        icon='pin-off-outline'
        colour='danger'
        label={t('pins.remove', { name })}
        onPress={() => setSheet('remove')}
      />
      <NameSheet
        visible={sheet === 'rename'}
        title={t('pins.renameTitle')}
        schema={pinNameSchema}
        initialName={name}
        submitLabel={t('common:save')}
        onSubmit={newName => renamePin({ id, name: newName }).unwrap()}
        onClose={close}
      />
      <ConfirmSheet
        visible={sheet === 'remove'}
        title={t('pins.removeTitle')}
        body={t('pins.removeBody', { name })}
        confirmLabel={t('pins.removeConfirm')}
        destructive
        onConfirm={() => removePin(id).unwrap()}
        onClose={close}
      />
    </View>
  );
}

interface PinnedFiltersProps {
  pins: PinnedFilter[];
  onOpen: (filter: DocumentFilter) => void;
}

export function PinnedFilters({ pins, onOpen }: PinnedFiltersProps): ReactNode {
  const { t } = useTranslation(['dashboard', 'common']);
  const [isEditing, setEditing] = useState(false);

  return (
    <>
      <SectionTitle
        title={t('pins.title')}
        action={{
          label: t(isEditing ? 'common:done' : 'pins.edit'),
          onPress: () => setEditing(!isEditing),
        }}
      />
      {isEditing ? (
        <RowGroup>
          {pins.map(pin => (
            <EditablePin key={pin.id} pin={pin} />
          ))}
        </RowGroup>
      ) : (
        <View className='-mt-1 flex-row flex-wrap gap-x-2'>
          {pins.map(pin => (
            <Chip
              key={pin.id}
              icon='pin-outline'
              label={pin.name}
              onPress={() => onOpen(pin.query)}
            />
          ))}
        </View>
      )}
    </>
  );
}
