import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionFooter } from '../../../components/ActionFooter';
import { Button } from '../../../components/Button';
import { SEND_STEPS } from '../../../components/drafts/useSendFlow';
import { FormBody } from '../../../components/FormBody';
import { showToast } from '../../../components/toast';
import { useAppStore } from '../../../hooks/useAppStore';
import { useTask } from '../../../hooks/useTask';
import { draftSettled } from '../../../reducers/drafts/draftQueue';
import { selectSyncState } from '../../../reducers/drafts/selectors';
import { syncStateOf } from '../../../reducers/drafts/syncState';
import { ReviewForm, type ReviewProps } from './ReviewForm';

export function TemplateReview({ draft, update }: ReviewProps): ReactNode {
  const { t } = useTranslation('review');
  const store = useAppStore();
  const navigation = useNavigation();

  // The queue does the saving. Waiting for it lets a refusal show here.
  const finish = useTask(async () => {
    await draftSettled(store, draft.id);
    if (selectSyncState(store.getState(), draft.id) !== 'failed') {
      showToast(t('template.saved'));
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Templates' }));
    }
  });

  return (
    <>
      <FormBody className='gap-3 p-4'>
        <ReviewForm draft={draft} update={update} />
      </FormBody>
      <ActionFooter progress={{ step: SEND_STEPS, total: SEND_STEPS }}>
        <Button
          label={t('template.save')}
          busy={finish.isRunning}
          disabled={!draft.title.trim() || syncStateOf(draft) === 'failed'}
          onPress={finish.run}
        />
      </ActionFooter>
    </>
  );
}
