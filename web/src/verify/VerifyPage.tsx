import {
  mdiFileDocumentOutline,
  mdiHelpCircleOutline,
  mdiShieldAlertOutline,
  mdiShieldCheckOutline,
} from '@mdi/js';
import type { Verdict } from '@paraph/domain/schemas/signing';
import { type ReactElement, useState } from 'react';

import { readJson, upload } from '../api/request';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { CardPage, type CardPageProps } from '../components/CardPage';
import { IconRow } from '../components/IconRow';
import { useAction } from '../hooks/useAction';
import { DropZone } from './DropZone';

const VERDICTS: Record<Verdict['result'], CardPageProps & { advice: string }> =
  {
    authentic: {
      emblem: { icon: mdiShieldCheckOutline, tone: 'success' },
      title: 'Authentic',
      lead: 'This file was sealed here, and not one byte has changed since.',
      advice: 'The certificate on its last pages says who signed, and when.',
    },
    altered: {
      emblem: { icon: mdiShieldAlertOutline, tone: 'danger' },
      title: 'Altered',
      lead: 'This file was changed after it was sealed. Saving it again in a PDF editor is enough to do that.',
      advice:
        'Do not rely on this copy. Ask for the file as it was downloaded.',
    },
    unknown: {
      emblem: { icon: mdiHelpCircleOutline, tone: 'warning' },
      title: 'Unknown',
      lead: 'This file has no seal that was made here. It may be a scan or a print-out, or come from another service.',
      advice: 'Ask the sender for the sealed PDF.',
    },
  };

export function VerifyPage(): ReactElement {
  const [checked, setChecked] = useState<(Verdict & { name: string }) | null>(
    null,
  );
  const check = useAction(async (file: File) => {
    const verdict = await readJson<Verdict>(await upload('/verify', file));
    setChecked({ ...verdict, name: file.name });
  });

  if (checked) {
    const { advice, ...card } = VERDICTS[checked.result];
    return (
      <CardPage {...card}>
        <IconRow icon={mdiFileDocumentOutline} title={checked.name}>
          {advice}
        </IconRow>
        <Button variant='secondary' onClick={() => setChecked(null)}>
          Check another file
        </Button>
      </CardPage>
    );
  }

  return (
    <CardPage
      title='Verify a document'
      lead='Find out whether a PDF is exactly the one that Paraph sealed.'>
      <DropZone busy={check.busy} onFile={check.run} />
      <Banner message={check.error} />
      <p className='muted'>
        The file is checked and then forgotten. Nothing is stored, and nobody is
        told.
      </p>
    </CardPage>
  );
}
