import type { SendProblem } from '@paraph/domain/rules/sendProblems';
import { StackActions, useNavigation } from '@react-navigation/native';

import type { LocalDraft } from '../../reducers/drafts/types';
import { overTabs } from '../../utils/overTabs';

export const SEND_STEPS = 4;

type Destination = Omit<SendProblem, 'message'>;

/** Gives a function that leads back to an earlier step of the send flow. */
export function useSendFlow({
  id: draftId,
  purpose,
}: LocalDraft): (destination: Destination) => void {
  const navigation = useNavigation();

  return ({ step, recipientId, fieldId }) => {
    if (step === 'file') {
      navigation.dispatch(
        overTabs({ name: 'NewDocument', params: { purpose, draftId } }),
      );
    } else if (step === 'recipients') {
      navigation.dispatch(
        StackActions.popTo('Recipients', { draftId, recipientId }),
      );
    } else if (step === 'fields') {
      navigation.dispatch(
        StackActions.popTo('FieldEditor', { draftId, recipientId, fieldId }),
      );
    }
  };
}
