import { isSelfSigned } from '@paraph/domain/rules/parties';
import {
  type SendProblem,
  sendProblems,
} from '@paraph/domain/rules/sendProblems';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { showToast } from '../../../components/toast';
import { type ApiError, toApiError } from '../../../core/http/apiError';
import { useAppStore } from '../../../hooks/useAppStore';
import { useUser } from '../../../hooks/useUser';
import { useCapabilitiesQuery } from '../../../reducers/accountApi';
import { draftActions } from '../../../reducers/drafts/draftsSlice';
import { sendDraft } from '../../../reducers/drafts/sendDraft';
import type { LocalDraft } from '../../../reducers/drafts/types';
import type { Destination } from '../../../routes/links';
import { overTabs } from '../../../utils/overTabs';

export type Obstacle =
  | { kind: 'problems'; problems: SendProblem[] }
  | { kind: 'quota' }
  | { kind: 'failed'; message: string };

interface Sending {
  send: () => void;
  isSending: boolean;
  /** Why the last press did not send. */
  obstacle: Obstacle | null;
  dismissObstacle: () => void;
}

function obstacleFrom({
  code,
  message,
  recipientId,
  fieldId,
}: ApiError): Obstacle {
  if (code === 'quota_reached') {
    return { kind: 'quota' };
  }
  if (fieldId ?? recipientId) {
    const step = fieldId ? 'fields' : 'recipients';
    return {
      kind: 'problems',
      problems: [{ step, message, recipientId, fieldId }],
    };
  }
  return { kind: 'failed', message };
}

export function useSend(draft: LocalDraft): Sending {
  const { t } = useTranslation('review');
  const store = useAppStore();
  const navigation = useNavigation();
  const user = useUser();
  const { data: capabilities } = useCapabilitiesQuery();
  const [isSending, setSending] = useState(false);
  const [obstacle, setObstacle] = useState<Obstacle | null>(null);
  const { id: documentId, recipients } = draft;

  function goOn(): void {
    const routes: Destination[] = [
      { name: 'DocumentDetail', params: { documentId } },
    ];
    if (recipients[0] && isSelfSigned({ sender: user, recipients })) {
      routes.push({
        name: 'Signing',
        params: { documentId, recipientId: recipients[0].id },
      });
    } else {
      showToast(t('sent'));
    }
    navigation.dispatch(overTabs(...routes));
    store.dispatch(draftActions.draftForgotten({ draftId: documentId }));
  }

  async function send(): Promise<void> {
    Keyboard.dismiss();
    setObstacle(null);
    const problems = sendProblems(
      { ...draft, pageCount: draft.pages.length },
      // Where the app does not know about SMS, the server has the last word.
      { sms: capabilities?.sms ?? true },
    );
    if (problems.length > 0) {
      setObstacle({ kind: 'problems', problems });
      return;
    }
    if (!user.emailConfirmed) {
      navigation.navigate('ConfirmEmail');
      return;
    }

    setSending(true);
    try {
      await sendDraft(store, draft);
      goOn();
    } catch (error) {
      setObstacle(obstacleFrom(toApiError(error)));
      setSending(false);
    }
  }

  return {
    send: () => void send(),
    isSending,
    obstacle,
    dismissObstacle: () => setObstacle(null),
  };
}
