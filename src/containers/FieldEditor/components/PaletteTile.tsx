import { clsx } from 'clsx';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { Editor } from '../hooks/useEditor';
import { type Tool, TOOL_ICONS, typeOf } from '../tools';

// A drag towards the pages takes the tool. One along the palette scrolls it.
const TOWARDS_PAGES: [number, number] = [-6, 6];
const ALONG_PALETTE: [number, number] = [-14, 14];
const DIMMED = 0.35;
const ACTIVATE = [{ name: 'activate' }];

interface PaletteTileProps {
  editor: Editor;
  tool: Tool;
  isSideways: boolean;
}

/** Drag it onto a page, or tap it and then tap the page. */
export function PaletteTile({
  editor,
  tool,
  isSideways,
}: PaletteTileProps): ReactNode {
  const { t } = useTranslation('editor');
  const { live, hover } = editor.drags;
  const { armed, arm, place, signer } = editor.placing;
  const isArmed = armed?.tool === tool;
  const isUsable = tool === 'senderText' || signer !== undefined;
  const opacity = useSharedValue(1);
  const dimming = useAnimatedStyle(() => ({
    opacity: isUsable ? opacity.get() : DIMMED,
  }));

  const drag = useMemo(() => {
    const type = typeOf(tool);
    const pan = Gesture.Pan()
      .withTestId(`palette-${tool}`)
      .enabled(isUsable)
      .maxPointers(1)
      .onStart(() => opacity.set(DIMMED))
      .onUpdate(({ absoluteX, absoluteY }) =>
        hover(type, { x: absoluteX, y: absoluteY }),
      )
      .onEnd((_event, isDropped) => {
        const landing = live.get();
        opacity.set(withTiming(1));
        live.set(null);
        if (isDropped && landing?.fieldId === null) {
          scheduleOnRN(place, tool, landing);
        }
      });
    return isSideways
      ? pan.activeOffsetX(TOWARDS_PAGES).failOffsetY(ALONG_PALETTE)
      : pan.activeOffsetY(TOWARDS_PAGES).failOffsetX(ALONG_PALETTE);
  }, [tool, isUsable, isSideways, opacity, live, hover, place]);

  function toggle(): void {
    // The end of a drag is not a press.
    if (opacity.get() === 1) {
      arm(isArmed ? null : { tool });
    }
  }

  return (
    <GestureDetector gesture={drag}>
      <Animated.View collapsable={false} style={dimming}>
        <Touchable
          aria-label={t(`tools.${tool}`)}
          aria-selected={isArmed}
          accessibilityHint={t('palette.hint')}
          accessibilityActions={ACTIVATE}
          onAccessibilityAction={() => editor.placeInMiddle(tool)}
          onAccessibilityTap={() => editor.placeInMiddle(tool)}
          disabled={!isUsable}
          onPress={toggle}>
          <View
            className={clsx(
              'items-center gap-1 px-1 py-1',
              isSideways && 'w-20',
            )}>
            <View
              className={clsx(
                'h-9 w-14 items-center justify-center rounded-md',
                isArmed ? 'bg-accent' : 'bg-subtle',
              )}>
              <Icon
                name={TOOL_ICONS[tool]}
                size={22}
                colour={isArmed ? 'on-accent' : 'ink'}
              />
            </View>
            <Text
              size={12}
              weight='semibold'
              numberOfLines={1}
              maxFontSizeMultiplier={isSideways ? 1 : 1.4}>
              {t(`tools.${tool}`)}
            </Text>
          </View>
        </Touchable>
      </Animated.View>
    </GestureDetector>
  );
}
