import { clamp } from '@paraph/domain/rules/fieldGeometry';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../Icon';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { PageJumpForm } from './PageJumpForm';

interface PageCounterProps {
  page: number;
  total: number;
  onJump: (page: number) => void;
}

/** A press asks for a page. Its actions turn pages for a screen reader. */
export function PageCounter({
  page,
  total,
  onJump,
}: PageCounterProps): ReactNode {
  const { t } = useTranslation('pages');
  const [isAsking, setAsking] = useState(false);
  const position = t('pageOf', { page, total });

  return (
    <>
      <Touchable
        aria-label={t('jump.title')}
        aria-valuetext={position}
        disabled={total === 1}
        accessibilityActions={[
          { name: 'next', label: t('jump.next') },
          { name: 'previous', label: t('jump.previous') },
        ]}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          onJump(clamp(page + (actionName === 'next' ? 1 : -1), 1, total))
        }
        onPress={() => setAsking(true)}
        className='absolute right-0 top-0 justify-center px-2'>
        <View className='flex-row items-center gap-0.5 rounded-full border border-line bg-surface px-2.5 py-1'>
          <Text size={12} weight='semibold' maxFontSizeMultiplier={1.5}>
            {position}
          </Text>
          {total > 1 && (
            <Icon name='unfold-more-horizontal' size={14} colour='muted' />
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
            onJump(wanted);
          }}
        />
      </Sheet>
    </>
  );
}
