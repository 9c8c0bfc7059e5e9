import { clamp } from '@paraph/domain/rules/fieldGeometry';
import { TOUCH_SIZE } from '@paraph/domain/rules/fieldGrips';
import type { Box } from '@paraph/domain/schemas/fields';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { FLOATING_SHADOW } from '../../../styles/shadow';
import type { FieldAction } from '../fieldActions';
import type { FieldDrags } from '../hooks/useFieldDrags';

const BUTTON_WIDTH = 72;
const HEIGHT = 52;
const GAP = 10;

const BUTTONS = [
  { action: 'edit', caption: 'edit', icon: 'tune-variant', colour: 'ink' },
  {
    action: 'duplicate',
    caption: 'duplicate',
    icon: 'content-copy',
    colour: 'ink',
  },
  {
    action: 'repeat',
    caption: 'repeatShort',
    icon: 'layers-triple-outline',
    colour: 'ink',
  },
  {
    action: 'remove',
    caption: 'remove',
    icon: 'trash-can-outline',
    colour: 'danger',
  },
] as const;

interface FieldToolbarProps {
  /** The selected field, in the viewport. */
  anchor: DerivedValue<Box>;
  live: FieldDrags['live'];
  viewportWidth: number;
  canRepeat: boolean;
  onAction: (action: FieldAction) => void;
}

/** Floats above the field, or below its handle where there is no room. */
export function FieldToolbar({
  anchor,
  live,
  viewportWidth,
  canRepeat,
  onAction,
}: FieldToolbarProps): ReactNode {
  const { t } = useTranslation('editor');
  const buttons = BUTTONS.filter(
    ({ action }) => canRepeat || action !== 'repeat',
  );
  const width = buttons.length * BUTTON_WIDTH;

  const place = useAnimatedStyle(() => {
    const { x, y, w, h } = anchor.get();
    const above = y - GAP - HEIGHT;
    return {
      left: clamp(x + (w - width) / 2, GAP, viewportWidth - width - GAP),
      top: above > 0 ? above : y + h + TOUCH_SIZE - GAP,
      opacity: live.get()?.isHeld ? 0 : 1,
    };
  });

  return (
    <Animated.View
      style={[{ position: 'absolute', width, height: HEIGHT }, place]}>
      <View
        role='toolbar'
        style={FLOATING_SHADOW}
        className='flex-1 flex-row rounded-lg border border-line bg-surface'>
        {buttons.map(({ action, caption, icon, colour }) => (
          <Touchable
            key={action}
            aria-label={t(`actions.${action}`)}
            onPress={() => onAction(action)}
            className='flex-1 items-center justify-center gap-0.5'>
            <Icon name={icon} size={18} colour={colour} />
            <Text
              size={12}
              weight='semibold'
              colour={colour}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}>
              {t(`actions.${caption}`)}
            </Text>
          </Touchable>
        ))}
      </View>
    </Animated.View>
  );
}
