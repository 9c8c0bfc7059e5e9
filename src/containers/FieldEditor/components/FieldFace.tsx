import { clamp, sizeInPoints } from '@paraph/domain/rules/fieldGeometry';
import type { NewField } from '@paraph/domain/rules/newFields';
import type { PageSize } from '@paraph/domain/schemas/files';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import { FieldValueView } from '../../../components/pages/FieldValueView';
import type { LocalRecipient } from '../../../reducers/drafts/types';
import { colourOf, toolOf, washOf } from '../tools';
import { OwnerTag } from './OwnerTag';

const CAPTION_POINTS = 13;
const MAX_CAPTION_SIZE = 14;
/** In letters. A narrower field has room for its owner's initials only. */
const CAPTIONED_WIDTH = 5.5;

export interface FieldFaceProps {
  field: NewField;
  owner: LocalRecipient | undefined;
  points: PageSize;
  magnification: number;
  isSuggested?: boolean;
}

/** A field as the editor draws it. It fills the view that it is put in. */
export function FieldFace({
  field,
  owner,
  points,
  magnification,
  isSuggested = false,
}: FieldFaceProps): ReactNode {
  const { t } = useTranslation('editor');
  const colour = colourOf(owner);
  const { width, height } = sizeInPoints(field, points);
  const letterPoints = Math.min(CAPTION_POINTS, height * 0.62, width * 0.5);
  const fontSize = clamp(letterPoints * magnification, 1, MAX_CAPTION_SIZE);
  const hasCaption =
    !field.value && width * magnification > fontSize * CAPTIONED_WIDTH;

  return (
    <>
      {!isSuggested && (
        <View className='absolute inset-0 bg-paper opacity-70' />
      )}
      <View
        className={clsx(
          'absolute inset-0 flex-row items-center overflow-hidden border',
          isSuggested && 'border-dashed opacity-70',
          !hasCaption && 'justify-center',
        )}
        style={{
          borderColor: colour,
          backgroundColor: isSuggested ? undefined : washOf(colour),
          borderRadius: 2,
        }}>
        {owner && (
          <OwnerTag
            owner={owner}
            fontSize={fontSize}
            isSolid={hasCaption && !isSuggested}
          />
        )}
        {hasCaption && (
          <Text
            allowFontScaling={false}
            numberOfLines={1}
            className='flex-1 font-semibold'
            style={{
              color: colour,
              fontSize,
              paddingLeft: fontSize / 3,
              includeFontPadding: false,
            }}>
            {field.label || t(`tools.${toolOf(field)}`)}
          </Text>
        )}
      </View>
      {!!field.value && (
        <FieldValueView
          field={field}
          value={field.value}
          page={{ points, magnification }}
        />
      )}
    </>
  );
}
