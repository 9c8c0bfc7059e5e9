import { MAX_TITLE_LENGTH } from '@paraph/domain/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BareInput } from './BareInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchInputProps {
  label: string;
  placeholder?: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchInput({
  label,
  placeholder = label,
  value,
  onChangeText,
}: SearchInputProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className='flex-row items-center rounded-full bg-subtle pl-3.5'>
      <Icon name='magnify' size={20} colour='muted' />
      <BareInput
        role='searchbox'
        aria-label={label}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_TITLE_LENGTH}
        autoCapitalize='none'
        autoCorrect={false}
        enterKeyHint='search'
        className='min-h-touch min-w-0 flex-1 px-2 py-2'
      />
      {value !== '' && (
        <IconButton
          icon='close-circle'
          label={t('clearSearch')}
          colour='muted'
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
