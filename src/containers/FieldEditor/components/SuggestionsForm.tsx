import {
  fieldsOfBlocks,
  mainField,
  type SuggestedBlock,
} from '@paraph/domain/rules/suggestedBlocks';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Dropdown } from '../../../components/Dropdown';
import { PagePicture } from '../../../components/pages/PagePicture';
import { boxStyle } from '../../../components/pages/shownPage';
import { Text } from '../../../components/Text';
import type { Editor } from '../hooks/useEditor';
import { findSigner, signerOptions } from '../signers';
import { colourOf } from '../tools';

const NOBODY = 'nobody';
const PICTURE_ROOM = { width: 72, height: 92 };

interface BlockRowProps {
  editor: Editor;
  block: SuggestedBlock;
  onAssign: (recipientId: string | null) => void;
}

function BlockRow({ editor, block, onAssign }: BlockRowProps): ReactNode {
  const { t } = useTranslation('editor');
  const { draft, basePath, signers } = editor;
  const { party, suggestions, recipientId } = block;
  const page = mainField(suggestions)?.page ?? 1;
  const points = draft.pages[page - 1];
  const types = new Set(suggestions.map(({ type }) => t(`tools.${type}`)));
  const backgroundColor = colourOf(findSigner(signers, recipientId));

  return (
    <View className='flex-row gap-3'>
      {points && (
        <PagePicture
          basePath={basePath}
          page={page}
          points={points}
          room={PICTURE_ROOM}>
          {suggestions
            .filter(suggestion => suggestion.page === page)
            .map((box, index) => (
              <View key={index} style={[boxStyle(box), { backgroundColor }]} />
            ))}
        </PagePicture>
      )}
      <View className='flex-1'>
        <Dropdown
          label={t('suggestions.block', { party, page })}
          hint={[...types].join(', ')}
          options={[
            ...signerOptions(signers),
            { value: NOBODY, label: t('suggestions.leaveOut') },
          ]}
          value={recipientId ?? NOBODY}
          onChange={id => onAssign(id === NOBODY ? null : id)}
        />
      </View>
    </View>
  );
}

interface SuggestionsFormProps {
  editor: Editor;
  onAccept: (blocks: SuggestedBlock[]) => void;
}

export function SuggestionsForm({
  editor,
  onAccept,
}: SuggestionsFormProps): ReactNode {
  const { t } = useTranslation('editor');
  const [blocks, setBlocks] = useState(editor.suggestions.blocks);
  const count = fieldsOfBlocks(blocks).length;

  return (
    <>
      <Text size={14} colour='muted' className='mb-1'>
        {t('suggestions.intro')}
      </Text>
      {blocks.map(block => (
        <BlockRow
          key={block.party}
          editor={editor}
          block={block}
          onAssign={recipientId =>
            setBlocks(
              blocks.map(other =>
                other === block ? { ...block, recipientId } : other,
              ),
            )
          }
        />
      ))}
      <Button
        label={t('suggestions.add', { count })}
        disabled={count === 0}
        onPress={() => onAccept(blocks)}
      />
    </>
  );
}
