import { mdiFileDocumentOutline } from '@mdi/js';
import type { Invitation } from '@paraph/domain/schemas/signing';
import type { ReactElement } from 'react';

import { IconRow } from '../../components/IconRow';

interface RequestRowProps {
  invitation: Invitation;
}

export function RequestRow({
  invitation: { title, sender },
}: RequestRowProps): ReactElement {
  return (
    <IconRow icon={mdiFileDocumentOutline} title={title}>
      From <bdi>{sender.name}</bdi>
      <br />
      {sender.email}
    </IconRow>
  );
}
