import { mdiCloseCircleOutline } from '@mdi/js';
import type { Invitation } from '@paraph/domain/schemas/signing';
import type { ReactElement } from 'react';

import { CardPage } from '../../components/CardPage';
import { RequestRow } from '../request/RequestRow';

interface DeclinedScreenProps {
  invitation: Invitation;
}

export function DeclinedScreen({
  invitation,
}: DeclinedScreenProps): ReactElement {
  return (
    <CardPage
      emblem={{ icon: mdiCloseCircleOutline, tone: 'danger' }}
      title='You declined'
      lead='The request has ended, and the sender is being told your reason. You can close this page.'>
      <RequestRow invitation={invitation} />
    </CardPage>
  );
}
