import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Row } from '../../../components/Row';
import { selectUnsyncedCount } from '../../../reducers/drafts/selectors';
import { useAppDispatch, useAppSelector } from '../../../reducers/hooks';
import { signOut } from '../../../reducers/sessionThunks';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation('settings', { keyPrefix: 'signOut' });
  const dispatch = useAppDispatch();
  const count = useAppSelector(selectUnsyncedCount);
  const [isAsking, setAsking] = useState(false);
  const losesWork = count > 0;

  return (
    <>
      <Row
        icon='logout'
        title={t('action')}
        trailing={null}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        visible={isAsking}
        title={t(losesWork ? 'unsyncedTitle' : 'title')}
        body={losesWork ? t('unsyncedBody', { count }) : t('body')}
        confirmLabel={t(losesWork ? 'unsyncedConfirm' : 'confirm')}
        cancelLabel={t('stay')}
        destructive={losesWork}
        onConfirm={() => dispatch(signOut())}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
