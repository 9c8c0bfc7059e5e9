import { suggestedText } from '@paraph/domain/rules/walkthroughSelectors';
import {
  type SignatureKind,
  signatureKindSchema,
} from '@paraph/domain/schemas/signatures';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Header } from '../../components/Header';
import { Loaded } from '../../components/Loaded';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Sheet } from '../../components/Sheet';
import { SignaturePad } from '../../components/signaturePad/SignaturePad';
import { showErrorToast } from '../../components/toast';
import { useUser } from '../../hooks/useUser';
import {
  useDeleteSignatureMutation,
  useMakeDefaultSignatureMutation,
  useSavedSignaturesQuery,
  useSaveSignatureMutation,
} from '../../reducers/savedSignaturesApi';
import { SavedGroup } from './components/SavedGroup';

export function SavedSignaturesScreen(): ReactNode {
  const { t } = useTranslation(['signatures', 'common']);
  const { name } = useUser();
  const query = useSavedSignaturesQuery();
  const [save] = useSaveSignatureMutation();
  const [makeDefault] = useMakeDefaultSignatureMutation();
  const [remove] = useDeleteSignatureMutation();
  const [adding, setAdding] = useState<SignatureKind | null>(null);
  const [deletingId, setDeletingId] = useState<string | null>(null);

  return (
    <Screen>
      <Header title={t('title')} />
      <OfflineBanner />
      <Loaded query={query}>
        {saved => (
          <ScrollBody onRefresh={query.refetch}>
            {signatureKindSchema.options.map(kind => (
              <SavedGroup
                key={kind}
                kind={kind}
                saved={saved.filter(one => one.kind === kind)}
                onAdd={() => setAdding(kind)}
                onMakeDefault={id =>
                  void makeDefault(id).unwrap().catch(showErrorToast)
                }
                onDelete={setDeletingId}
              />
            ))}
          </ScrollBody>
        )}
      </Loaded>

      <Sheet
        visible={adding !== null}
        title={t(`${adding ?? 'signature'}.pad`)}
        onClose={() => setAdding(null)}>
        {adding && (
          <SignaturePad
            suggestedText={suggestedText(adding, name)}
            submitLabel={t('common:save')}
            onSubmit={async ({ signature }) => {
              await save({ kind: adding, signature }).unwrap();
              setAdding(null);
            }}
          />
        )}
      </Sheet>
      <ConfirmSheet
        destructive
        visible={deletingId !== null}
        title={t('delete.title')}
        body={t('delete.body')}
        confirmLabel={t('common:delete')}
        onConfirm={() => deletingId && remove(deletingId).unwrap()}
        onClose={() => setDeletingId(null)}
      />
    </Screen>
  );
}
