import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../Icon';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { PageJumpForm } from './PageJumpForm';
import type { PageViewer } from './usePageViewer';

// Less than a screen, so that no line is skipped at the edge.
const SCROLL_STEP = 0.8;

/** A press asks for a page. Its actions scroll the pages for a screen reader. */
export function PageCounter({ viewer }: { viewer: PageViewer }): ReactNode {
  const { t } = useTranslation('pages');
  const [isAsking, setAsking] = useState(false);
  const { showPage, scrollBy } = viewer;
  const page = viewer.inView.current;
  const total = viewer.column.frames.length;
  const position = t('pageOf', { page, total });
  const actions = [
    { name: 'down', run: () => scrollBy(SCROLL_STEP) },
    { name: 'up', run: () => scrollBy(-SCROLL_STEP) },
    { name: 'next', run: () => showPage(Math.min(page + 1, total)) },
    { name: 'previous', run: () => showPage(Math.max(page - 1, 1)) },
  ] as const;

  return (
    <>
      <Touchable
        aria-label={t('jump.title')}
        aria-valuetext={position}
        accessibilityActions={actions.map(({ name }) => ({
          name,
          label: t(`jump.${name}`),
        }))}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          actions.find(({ name }) => name === actionName)?.run()
        }
        onPress={() => (total > 1 ? setAsking(true) : showPage(1))}
        className='absolute right-0 top-0 justify-center px-2'>
        <View className='flex-row items-center gap-0.5 rounded-full bg-pen px-2.5 py-1'>
          <Text
            size={12}
            weight='semibold'
            colour='paper'
            maxFontSizeMultiplier={1.5}>
            {position}
          </Text>
          {total > 1 && (
            <Icon name='unfold-more-horizontal' size={14} colour='paper' />
          )}
        </View>
      </Touchable>
      <Sheet
        visible={isAsking}
        onClose={() => setAsking(false)}
        title={t('jump.title')}>
        <PageJumpForm
          total={total}
          onJump={wanted => {
            setAsking(false);
            showPage(wanted);
          }}
        />
      </Sheet>
    </>
  );
}
