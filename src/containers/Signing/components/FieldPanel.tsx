import { MAX_FIELD_TEXT_LENGTH } from '@paraph/domain/limits';
import { takesSeveralLines } from '@paraph/domain/rules/fieldPress';
import { isFilled, valueOf } from '@paraph/domain/rules/walkthroughSelectors';
import type { Field } from '@paraph/domain/schemas/documents';
import type { PageSize } from '@paraph/domain/schemas/files';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { ChoiceRow } from '../../../components/ChoiceRow';
import { Dropdown } from '../../../components/Dropdown';
import { IconButton } from '../../../components/IconButton';
import { Input } from '../../../components/Input';
import { Text } from '../../../components/Text';
import { fieldName } from '../fieldName';
import type { WalkControls } from '../hooks/useWalk';

interface FieldPanelProps {
  field: Field;
  page: PageSize | undefined;
  controls: WalkControls;
  /** The keyboard's return key was pressed. */
  onDone: () => void;
}

/** Fills in a field at a size for thumbs, however small it is on the page. */
export function FieldPanel({
  field,
  page,
  controls,
  onDone,
}: FieldPanelProps): ReactNode {
  const { t } = useTranslation('signing');
  const { walk, answer, press, openPad, unsign } = controls;
  const label = fieldName(field);
  const value = valueOf(walk, field);
  const text = typeof value === 'string' ? value : '';
  const multiline = takesSeveralLines(field, page);

  switch (field.type) {
    case 'signature':
    case 'initials':
      return isFilled(walk, field) ? (
        <View className='flex-row gap-1'>
          <IconButton
            icon='trash-can-outline'
            label={t('field.remove')}
            onPress={() => unsign(field)}
            className='-ml-2.5'
          />
          <Button
            className='flex-1'
            variant='secondary'
            label={t('field.change')}
            onPress={() => openPad(field)}
          />
        </View>
      ) : (
        <Button
          icon='draw'
          label={t(`field.apply.${field.type}`)}
          onPress={() => press(field)}
        />
      );
    case 'text':
    case 'name':
      return (
        <Input
          label={label}
          autoFocus
          multiline={multiline}
          returnKeyType={multiline ? 'default' : 'next'}
          maxLength={MAX_FIELD_TEXT_LENGTH}
          value={text}
          onChangeText={typed => answer(field, typed)}
          onSubmitEditing={onDone}
        />
      );
    case 'dropdown':
      return (
        <Dropdown
          label={label}
          options={[
            ...(field.required
              ? []
              : [{ value: '', label: t('field.noChoice') }]),
            ...field.options.map(option => ({ value: option, label: option })),
          ]}
          value={text}
          onChange={choice => answer(field, choice)}
        />
      );
    case 'checkbox':
      return (
        <ChoiceRow
          kind='checkbox'
          className='py-1'
          title={label}
          checked={isFilled(walk, field)}
          onPress={() => press(field)}
        />
      );
    case 'date':
      return (
        <Text size={14} colour='muted'>
          {t('field.dateNote')}
        </Text>
      );
  }
}
