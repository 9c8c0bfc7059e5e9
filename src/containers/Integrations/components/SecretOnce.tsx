import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { useDevice } from '../../../core/device/DeviceContext';

interface SecretOnceProps {
  secret: string;
  advice: string;
  onDone: () => void;
}

export function SecretOnce({
  secret,
  advice,
  onDone,
}: SecretOnceProps): ReactNode {
  const { t } = useTranslation(['integrations', 'common']);
  const device = useDevice();
  const [isCopied, setCopied] = useState(false);

  return (
    <>
      <Banner tone='warning' title={t('secret.once')} body={advice} />
      <View className='rounded-md border border-line bg-canvas p-4'>
        <Text selectable size={14} weight='semibold'>
          {secret}
        </Text>
      </View>
      <Button
        icon={isCopied ? 'check' : 'content-copy'}
        label={t(isCopied ? 'secret.copied' : 'secret.copy')}
        onPress={() => {
          device.exports.copyText(secret);
          setCopied(true);
        }}
      />
      <Button variant='secondary' label={t('common:done')} onPress={onDone} />
    </>
  );
}
