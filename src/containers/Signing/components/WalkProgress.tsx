import {
  currentField,
  emptyOptionalFields,
  nextOptionalField,
  progressOf,
} from '@paraph/domain/rules/walkthroughSelectors';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { WalkControls } from '../hooks/useWalk';

/** Counts the required fields, and leads to the optional ones that Next skips. */
export function WalkProgress({
  controls: { walk, visit },
}: {
  controls: WalkControls;
}): ReactNode {
  const { t } = useTranslation('signing');
  const { done, total } = progressOf(walk);
  const optional = nextOptionalField(walk);

  return (
    <View className='-my-3 min-h-touch flex-row items-center gap-3'>
      <Text
        size={14}
        weight='bold'
        accessibilityLiveRegion='polite'
        className='shrink'>
        {t('progress', { done, total })}
      </Text>
      <View className='flex-1'>
        <ProgressBar label={t('requiredFields')} fraction={done / total} />
      </View>
      {optional && optional !== currentField(walk) && (
        <Touchable onPress={() => visit(optional)} className='justify-center'>
          <Text size={14} colour='muted' className='underline'>
            {t('optionalLeft', { count: emptyOptionalFields(walk).length })}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
