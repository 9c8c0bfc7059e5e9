import { fieldsOfBlocks } from '@paraph/domain/rules/suggestedBlocks';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { Editor } from '../hooks/useEditor';
import { Notice } from './Notice';
import { SuggestionsForm } from './SuggestionsForm';

export function SuggestionsOffer({ editor }: { editor: Editor }): ReactNode {
  const { t } = useTranslation('editor');
  const [isReviewing, setReviewing] = useState(false);
  const { blocks, accept, dismiss } = editor.suggestions;
  const count = fieldsOfBlocks(blocks).length;

  return (
    <>
      {count > 0 && (
        <Notice closeLabel={t('suggestions.dismiss')} onClose={dismiss}>
          <Touchable
            aria-label={t('suggestions.found', { count })}
            accessibilityHint={t('suggestions.review')}
            onPress={() => setReviewing(true)}
            className='flex-1 justify-center pr-1'>
            <Text size={14} weight='bold' maxFontSizeMultiplier={1.4}>
              {t('suggestions.found', { count })}
            </Text>
            <Text
              size={12}
              colour='muted'
              maxFontSizeMultiplier={1.4}
              className='underline'>
              {t('suggestions.review')}
            </Text>
          </Touchable>
          <Button
            compact
            label={t('suggestions.accept')}
            onPress={() => accept(blocks)}
          />
        </Notice>
      )}
      <Sheet
        visible={isReviewing}
        onClose={() => setReviewing(false)}
        title={t('suggestions.title')}>
        <SuggestionsForm
          editor={editor}
          onAccept={chosen => {
            setReviewing(false);
            accept(chosen);
          }}
        />
      </Sheet>
    </>
  );
}
