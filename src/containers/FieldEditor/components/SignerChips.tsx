import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { LocalRecipient } from '../../../reducers/drafts/types';
import type { Editor } from '../hooks/useEditor';

const CHIP_WIDTH = 54;
const MIN_NAME_WIDTH = 72;

interface SignerChipProps {
  signer: LocalRecipient;
  isChosen: boolean;
  lacksSignature: boolean;
  nameWidth: number;
  onPress: () => void;
}

function SignerChip({
  signer,
  isChosen,
  lacksSignature,
  nameWidth,
  onPress,
}: SignerChipProps): ReactNode {
  const { t } = useTranslation('editor');
  const { name, colourIndex } = signer;

  return (
    <Touchable
      role='radio'
      aria-label={t('signers.choose', { name })}
      aria-checked={isChosen}
      accessibilityHint={
        lacksSignature ? t('signers.lacksSignature') : undefined
      }
      onPress={onPress}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-full border px-1.5',
        isChosen ? 'border-ink' : 'border-line',
      )}>
      <View>
        <Avatar size='small' name={name} colourIndex={colourIndex} />
        {lacksSignature && (
          <View className='absolute -right-1.5 -top-1.5 rounded-full bg-surface'>
            <Icon name='alert-circle' size={16} colour='warning' />
          </View>
        )}
      </View>
      {isChosen && (
        <Text
          size={14}
          weight='semibold'
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={{ maxWidth: nameWidth }}
          className='pr-1.5'>
          {name}
        </Text>
      )}
    </Touchable>
  );
}

/** Chooses who gets the next field, and marks who has no signature field yet. */
export function SignerChips({ editor }: { editor: Editor }): ReactNode {
  const { t } = useTranslation('editor');
  const { signers, placing, problems } = editor;
  const [rowWidth, setRowWidth] = useState(0);
  const nameWidth = Math.max(
    MIN_NAME_WIDTH,
    rowWidth - signers.length * CHIP_WIDTH,
  );

  if (signers.length === 0) {
    return (
      <Text size={12} colour='muted' className='flex-1'>
        {t('signers.none')}
      </Text>
    );
  }
  return (
    <ScrollView
      horizontal
      role='radiogroup'
      onLayout={event => setRowWidth(event.nativeEvent.layout.width)}
      showsHorizontalScrollIndicator={false}
      className='flex-1'
      contentContainerClassName='gap-1.5'>
      {signers.map(signer => (
        <SignerChip
          key={signer.id}
          signer={signer}
          nameWidth={nameWidth}
          isChosen={signer === placing.signer}
          lacksSignature={problems.some(
            ({ recipientId }) => recipientId === signer.id,
          )}
          onPress={() => placing.chooseSigner(signer.id)}
        />
      ))}
    </ScrollView>
  );
}
