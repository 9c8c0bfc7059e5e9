import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LocalDraft } from '../../reducers/drafts/types';
import { IconTile } from '../IconTile';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useSendFlow } from './useSendFlow';

/** A row for a `RowGroup` that names the draft's files and leads to them. */
export function FileRow({ draft }: { draft: LocalDraft }): ReactNode {
  const { t } = useTranslation('drafts');
  const goTo = useSendFlow(draft);
  const names =
    draft.sources.map(({ name }) => name).join(', ') || t('untitled');

  return (
    <Touchable
      aria-label={t('file.change')}
      accessibilityHint={names}
      onPress={() => goTo({ step: 'file' })}
      className='flex-row items-center gap-3 px-4 py-3'>
      <IconTile icon='file-document-outline' />
      <View className='flex-1'>
        <Text weight='semibold' numberOfLines={1}>
          {names}
        </Text>
        {draft.pages.length > 0 && (
          <Text size={14} colour='muted'>
            {t('pages', { count: draft.pages.length })}
          </Text>
        )}
      </View>
      <Text size={14} weight='bold' className='underline'>
        {t('file.changeShort')}
      </Text>
    </Touchable>
  );
}
