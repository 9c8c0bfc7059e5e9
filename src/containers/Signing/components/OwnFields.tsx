import { lightPalette } from '@paraph/domain/look/palette';
import { sizeInPoints } from '@paraph/domain/rules/fieldGeometry';
import type { Walkthrough } from '@paraph/domain/rules/walkthrough';
import {
  isFilled,
  signatureKindOf,
  valueOf,
} from '@paraph/domain/rules/walkthroughSelectors';
import type { Field } from '@paraph/domain/schemas/documents';
import clsx from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { FieldValueView } from '../../../components/pages/FieldValueView';
import { boxStyle, type ShownPage } from '../../../components/pages/shownPage';
import { fieldName } from '../fieldName';

const TOUCH_TARGET = 44;

interface OwnFieldsProps {
  walk: Walkthrough;
  page: ShownPage;
  onPress: (field: Field) => void;
}

function OwnField({
  field,
  walk,
  page,
  onPress,
}: OwnFieldsProps & { field: Field }): ReactNode {
  const { t } = useTranslation('signing');
  const name = fieldName(field);
  const filled = isFilled(walk, field);
  // A pen says it all, unless the field has a label or may be left empty.
  const showsPen =
    signatureKindOf(field) !== null &&
    field.required &&
    !field.label &&
    !filled;
  const isCurrent = field.id === walk.currentFieldId;
  const { width, height } = sizeInPoints(field, page.points);
  const slop = (points: number): number =>
    Math.max(0, (TOUCH_TARGET - points * page.magnification) / 2);

  return (
    <Pressable
      role='button'
      aria-label={t(filled ? 'field.filled' : 'field.empty', { name })}
      hitSlop={{
        left: slop(width),
        right: slop(width),
        top: slop(height),
        bottom: slop(height),
      }}
      onPress={() => onPress(field)}
      className='active:opacity-60'
      style={boxStyle(field)}>
      <View
        className={clsx(
          'absolute inset-0 bg-accent',
          field.required && !filled ? 'opacity-70' : 'opacity-10',
        )}
      />
      <View
        className={clsx('absolute inset-0', isCurrent ? 'border-2' : 'border')}
        // A page stays white in the dark theme, and so its marks stay the same.
        style={{
          borderColor: isCurrent ? lightPalette.ink : lightPalette.warning,
        }}
      />
      {showsPen ? (
        <View className='flex-1 items-center justify-center'>
          <Icon
            name='draw'
            size={Math.min(width, height) * page.magnification * 0.7}
            colour='on-accent'
          />
        </View>
      ) : (
        <View className={clsx(!filled && 'opacity-70')}>
          <FieldValueView
            field={field}
            value={valueOf(walk, field) || name}
            page={page}
          />
        </View>
      )}
    </Pressable>
  );
}

/** The signer's fields on one page, flagged yellow until they are filled. */
export function OwnFields(props: OwnFieldsProps): ReactNode {
  return props.walk.fields
    .filter(field => field.page === props.page.page)
    .map(field => <OwnField key={field.id} field={field} {...props} />);
}
