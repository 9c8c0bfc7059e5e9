import { sizeInPoints } from '@paraph/domain/rules/fieldGeometry';
import type { DraftField } from '@paraph/domain/schemas/fields';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { boxStyle } from '../../../components/pages/shownPage';
import { FIELD_ACTIONS, type FieldAction } from '../fieldActions';
import type { FieldDrags } from '../hooks/useFieldDrags';
import { toolOf } from '../tools';
import { FieldFace, type FieldFaceProps } from './FieldFace';

interface PlacedFieldProps extends Omit<FieldFaceProps, 'isSuggested'> {
  field: DraftField;
  live: FieldDrags['live'];
  onAction: (field: DraftField, action: FieldAction) => void;
}

/** It takes no touches of its own: the page's gestures find it by its box. */
export const PlacedField = memo(function PlacedField({
  field,
  live,
  onAction,
  ...face
}: PlacedFieldProps): ReactNode {
  const { t } = useTranslation('editor');
  const { id, page, x, y, w, h } = field;
  const place = useAnimatedStyle(() => {
    const drag = live.get();
    return boxStyle(drag?.fieldId === id ? drag.box : { x, y, w, h });
  });

  const tool = t(`tools.${toolOf(field)}`);
  const name = face.owner
    ? t('palette.forSigner', { tool, name: face.owner.name })
    : tool;
  const { width, height } = sizeInPoints(field, face.points);
  const position = t('field.position', {
    page,
    x: Math.round(x * 100),
    y: Math.round(y * 100),
    width: Math.round(width),
    height: Math.round(height),
  });

  return (
    <Animated.View
      accessible
      role='button'
      aria-label={field.label ? `${field.label}, ${name}` : name}
      aria-valuetext={position}
      accessibilityActions={FIELD_ACTIONS.map(action => ({
        name: action === 'edit' ? 'activate' : action,
        label: t(`actions.${action}`),
      }))}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        onAction(
          field,
          FIELD_ACTIONS.find(action => action === actionName) ?? 'edit',
        )
      }
      onAccessibilityTap={() => onAction(field, 'edit')}
      style={place}>
      <FieldFace field={field} {...face} />
    </Animated.View>
  );
});
