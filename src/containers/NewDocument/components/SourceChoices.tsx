import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useCapabilitiesQuery } from '../../../reducers/accountApi';
import type { PickWay } from '../hooks/usePickers';

const WAYS = [
  { way: 'files', icon: 'file-upload-outline' },
  { way: 'camera', icon: 'camera-outline' },
  { way: 'photos', icon: 'image-outline' },
] as const;

interface MoreSourcesProps {
  onPick: (way: PickWay) => void;
}

interface FirstSourceProps extends MoreSourcesProps {
  onUseTemplate?: () => void;
}

export function FirstSource({
  onPick,
  onUseTemplate,
}: FirstSourceProps): ReactNode {
  const { t } = useTranslation('newDocument');
  const { data: capabilities } = useCapabilitiesQuery();
  const [files, ...others] = WAYS;
  const filesHint =
    capabilities?.officeConversion === false
      ? t('source.filesHintWithoutOffice')
      : t('source.filesHint');

  return (
    <>
      <Touchable
        aria-label={t('source.files')}
        accessibilityHint={filesHint}
        onPress={() => onPick(files.way)}
        className='items-center rounded-xl bg-surface px-5 py-8'>
        <View className='h-16 w-16 items-center justify-center rounded-full bg-accent'>
          <Icon name={files.icon} size={32} colour='on-accent' />
        </View>
        <Text size={20} weight='bold' className='mt-4 text-center'>
          {t('source.files')}
        </Text>
        <Text size={14} colour='muted' className='mt-1 text-center'>
          {filesHint}
        </Text>
      </Touchable>
      <RowGroup>
        {others.map(({ way, icon }) => (
          <Row
            key={way}
            icon={icon}
            title={t(`source.${way}`)}
            subtitle={t(`source.${way}Hint`)}
            onPress={() => onPick(way)}
          />
        ))}
        {onUseTemplate && (
          <Row
            icon='layers-outline'
            title={t('source.template')}
            subtitle={t('source.templateHint')}
            onPress={onUseTemplate}
          />
        )}
      </RowGroup>
    </>
  );
}

export function MoreSources({ onPick }: MoreSourcesProps): ReactNode {
  const { t } = useTranslation('newDocument');
  return (
    <RowGroup caption={t('addMore')}>
      {WAYS.map(({ way, icon }) => (
        <Row
          key={way}
          icon={icon}
          title={t(`source.${way}`)}
          trailing={<Icon name='plus' size={20} colour='muted' />}
          onPress={() => onPick(way)}
        />
      ))}
    </RowGroup>
  );
}
