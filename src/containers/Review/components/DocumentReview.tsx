import { isSelfSigned } from '@paraph/domain/rules/parties';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';

import { ActionFooter } from '../../../components/ActionFooter';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import {
  SEND_STEPS,
  useSendFlow,
} from '../../../components/drafts/useSendFlow';
import { FormBody } from '../../../components/FormBody';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useUser } from '../../../hooks/useUser';
import { useSend } from '../hooks/useSend';
import { ObstacleSheet } from './ObstacleSheet';
import { ReviewForm, type ReviewProps } from './ReviewForm';
import { SaveAsTemplate } from './SaveAsTemplate';

export function DocumentReview({ draft, update }: ReviewProps): ReactNode {
  const { t } = useTranslation('review');
  const navigation = useNavigation();
  const user = useUser();
  const isOnline = useIsOnline();
  const goTo = useSendFlow(draft);
  const { send, isSending, obstacle, dismissObstacle } = useSend(draft);
  const titleInput = useRef<TextInput>(null);
  const isOnlyMe = isSelfSigned({ sender: user, recipients: draft.recipients });

  return (
    <>
      {/* An edit made while Send is on its way would miss the document. */}
      <View className='flex-1' pointerEvents={isSending ? 'none' : 'auto'}>
        <FormBody className='gap-3 p-4'>
          {!user.emailConfirmed && (
            <Banner
              tone='warning'
              icon='email-alert-outline'
              title={t('unconfirmed.title')}
              body={t('unconfirmed.body', { email: user.email })}
              action={{
                label: t('unconfirmed.action'),
                onPress: () => navigation.navigate('ConfirmEmail'),
              }}
            />
          )}
          <ReviewForm draft={draft} update={update} titleInput={titleInput} />
          <SaveAsTemplate draft={draft} />
        </FormBody>
      </View>
      <ActionFooter
        progress={{ step: SEND_STEPS, total: SEND_STEPS }}
        note={isOnline ? undefined : t('sendOffline')}>
        <Button
          label={t(isOnlyMe ? 'signNow' : 'send')}
          busy={isSending}
          disabled={!isOnline}
          onPress={
            draft.title.trim() ? send : () => titleInput.current?.focus()
          }
        />
      </ActionFooter>
      <ObstacleSheet
        obstacle={obstacle}
        onFix={goTo}
        onRetry={send}
        onClose={dismissObstacle}
      />
    </>
  );
}
