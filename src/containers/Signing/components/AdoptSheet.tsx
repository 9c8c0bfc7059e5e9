import type { AdoptedSignature } from '@paraph/domain/rules/walkthrough';
import { suggestedText } from '@paraph/domain/rules/walkthroughSelectors';
import type {
  SavedSignature,
  SignatureKind,
} from '@paraph/domain/schemas/signatures';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '../../../components/Sheet';
import { SignaturePad } from '../../../components/signaturePad/SignaturePad';
import { SwitchRow } from '../../../components/SwitchRow';
import { useSaveSignatureMutation } from '../../../reducers/savedSignaturesApi';
import type { WalkControls } from '../hooks/useWalk';

interface AdoptSheetProps {
  controls: WalkControls;
  savedSignatures: SavedSignature[];
  canSave: boolean;
}

function AdoptForm({
  kind,
  controls,
  savedSignatures,
  canSave,
}: AdoptSheetProps & { kind: SignatureKind }): ReactNode {
  const { t } = useTranslation('signing');
  const [save] = useSaveSignatureMutation();
  const [shouldSave, setShouldSave] = useState(false);

  async function adopt(adopted: AdoptedSignature): Promise<void> {
    if (shouldSave && !adopted.savedId) {
      await save({ kind, signature: adopted.signature }).unwrap();
    }
    controls.adopt(adopted);
  }

  return (
    <SignaturePad
      suggestedText={suggestedText(kind, controls.walk.signerName)}
      saved={savedSignatures.filter(one => one.kind === kind)}
      submitLabel={t('adopt.submit')}
      onSubmit={adopt}>
      {canSave && (
        <SwitchRow
          className='py-0'
          title={t('adopt.save')}
          value={shouldSave}
          onChange={setShouldSave}
        />
      )}
    </SignaturePad>
  );
}

export function AdoptSheet(props: AdoptSheetProps): ReactNode {
  const { t } = useTranslation('signatures');
  const { padKind, closePad } = props.controls;

  return (
    <Sheet
      visible={padKind !== null}
      title={t(`${padKind ?? 'signature'}.pad`)}
      onClose={closePad}>
      {padKind && <AdoptForm kind={padKind} {...props} />}
    </Sheet>
  );
}
