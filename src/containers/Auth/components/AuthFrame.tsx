import { useIsFocused, useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FormBody } from '../../../components/FormBody';
import { IconButton } from '../../../components/IconButton';
import { Mark } from '../../../components/Mark';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';

// Under this height, the band shrinks to leave the form its room.
const SHORT_SCREEN = 740;

interface AuthFrameProps {
  title: string;
  subtitle: string;
  isFirstScreen?: boolean;
  children: ReactNode;
}

/** The gold band with the mark, and the panel that overlaps it. */
export function AuthFrame({
  title,
  subtitle,
  isFirstScreen = false,
  children,
}: AuthFrameProps): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isShort = useWindowDimensions().height < SHORT_SCREEN;
  const { top } = useSafeAreaInsets();

  return (
    <Screen ground='surface'>
      {isFocused && <StatusBar barStyle='dark-content' />}
      <View className='bg-accent' style={{ height: top }} />
      <FormBody className=''>
        <View
          className={clsx(
            'items-center gap-1 bg-accent px-14',
            isShort ? 'pb-10 pt-1' : 'pb-16 pt-10',
          )}>
          <View className='flex-row items-center gap-2'>
            <Mark size={48} colour='on-accent' />
            <Text
              size={32}
              weight='bold'
              colour='on-accent'
              allowFontScaling={false}>
              {t('brand')}
            </Text>
          </View>
          {!isShort && (
            <Text
              size={14}
              weight='semibold'
              colour='on-accent'
              className='text-center'>
              {t('tagline')}
            </Text>
          )}
          {!isFirstScreen && (
            <View className='absolute left-1.5 top-1.5'>
              <IconButton
                icon='arrow-left'
                colour='on-accent'
                label={t('common:back')}
                onPress={() => navigation.goBack()}
              />
            </View>
          )}
        </View>
        <View className='-mt-8 grow items-center rounded-t-panel bg-surface px-5 pb-5 pt-8'>
          <View className='w-full max-w-md grow gap-3'>
            <Text role='heading' size={26} weight='bold'>
              {title}
            </Text>
            <Text size={14} colour='muted' className='-mt-1.5 mb-2'>
              {subtitle}
            </Text>
            {children}
          </View>
        </View>
      </FormBody>
    </Screen>
  );
}
