import type {
  SavedSignature,
  SignatureKind,
} from '@paraph/domain/schemas/signatures';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { describeSaved } from '../../../components/signaturePad/describeSaved';
import { SignatureChoice } from '../../../components/signaturePad/SignatureChoice';
import { Text } from '../../../components/Text';
import { useIsOnline } from '../../../hooks/useIsOnline';

interface SavedGroupProps {
  kind: SignatureKind;
  saved: SavedSignature[];
  onAdd: () => void;
  onMakeDefault: (id: string) => void;
  onDelete: (id: string) => void;
}

export function SavedGroup({
  kind,
  saved,
  onAdd,
  onMakeDefault,
  onDelete,
}: SavedGroupProps): ReactNode {
  const { t } = useTranslation('signatures');
  const isOnline = useIsOnline();

  return (
    <Card>
      <View className='gap-3'>
        <View>
          <Text role='heading' weight='bold'>
            {t(`${kind}.group`)}
          </Text>
          <Text size={14} colour='muted'>
            {saved.length > 0 ? t('defaultHint') : t(`${kind}.empty`)}
          </Text>
        </View>
        {saved.map(one => (
          <View key={one.id} className='-mr-3 flex-row items-center'>
            <View className='flex-1'>
              <SignatureChoice
                label={describeSaved(one)}
                signature={one.signature}
                checked={one.isDefault}
                onPress={() => onMakeDefault(one.id)}
              />
            </View>
            <IconButton
              icon='trash-can-outline'
              label={t('deleteOne', { name: describeSaved(one) })}
              disabled={!isOnline}
              onPress={() => onDelete(one.id)}
            />
          </View>
        ))}
        <Button
          variant='secondary'
          icon='plus'
          label={t(`${kind}.add`)}
          disabled={!isOnline}
          onPress={onAdd}
        />
      </View>
    </Card>
  );
}
