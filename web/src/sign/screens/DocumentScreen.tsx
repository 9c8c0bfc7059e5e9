import { mdiDotsVertical, mdiTrayArrowDown } from '@mdi/js';
import { currentField } from '@paraph/domain/rules/walkthroughSelectors';
import type { DocumentDetail } from '@paraph/domain/schemas/documents';
import { type ReactElement, useMemo, useRef, useState } from 'react';

import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { PageFields } from '../fields/PageFields';
import { ConsentBar } from '../footer/ConsentBar';
import { ReviewBar } from '../footer/ReviewBar';
import { WalkBar } from '../footer/WalkBar';
import { pageSourceOf } from '../link/pageSource';
import type { SigningLink } from '../link/SigningLink';
import { useDownload } from '../link/useDownload';
import { useOpenOnFirstPress } from '../link/useOpenOnFirstPress';
import { PadSheet } from '../pad/PadSheet';
import { Reader, type ReaderHandle } from '../reader/Reader';
import { RequestDetails } from '../request/RequestDetails';
import { RequestHeader } from '../request/RequestHeader';
import { DeclineSheet } from '../sheets/DeclineSheet';
import { DisclosureSheet } from '../sheets/DisclosureSheet';
import { useSigning } from '../useSigning';
import './signingLayout.css';

type SheetName = 'details' | 'disclosure' | 'decline';

interface DocumentScreenProps {
  link: SigningLink;
  document: DocumentDetail;
}

export function DocumentScreen({
  link,
  document,
}: DocumentScreenProps): ReactElement {
  const { invitation, hasAgreed } = link.state;
  const reader = useRef<ReaderHandle>(null);
  const signing = useSigning(link, document, reader);
  const download = useDownload(link, 'file');
  const source = useMemo(() => pageSourceOf(link), [link]);
  const [sheet, setSheet] = useState<SheetName | null>(null);
  useOpenOnFirstPress(link);

  const { walk, pad } = signing;
  const closeSheet = (): void => setSheet(null);
  const askToDecline = (): void => setSheet('decline');
  const readDisclosure = (): void => setSheet('disclosure');

  function agreeInSheet(): void {
    closeSheet();
    signing.consent.run();
  }

  const details = (
    <RequestDetails
      document={document}
      onReadDisclosure={readDisclosure}
      onDecline={askToDecline}
    />
  );
  const task =
    invitation.role === 'reviewer' ? (
      <ReviewBar approve={signing.finish} onDecline={askToDecline} />
    ) : (
      <WalkBar signing={signing} pages={document.pages} />
    );

  return (
    <div className='signing'>
      <RequestHeader invitation={invitation}>
        <IconButton
          label='Download document'
          icon={mdiTrayArrowDown}
          busy={download.busy}
          onClick={() => download.run()}
        />
        <span className='signing-more'>
          <IconButton
            label='Details and options'
            icon={mdiDotsVertical}
            onClick={() => setSheet('details')}
          />
        </span>
      </RequestHeader>
      <aside className='signing-details'>{details}</aside>
      <Reader
        ref={reader}
        pages={document.pages}
        source={source}
        currentField={currentField(walk)}
        renderFields={(page, size) => (
          <PageFields
            document={document}
            walk={walk}
            page={page}
            size={size}
            onPress={hasAgreed ? signing.press : readDisclosure}
          />
        )}
      />
      <section className='signing-footer' aria-label='Your next step'>
        <Banner message={download.error} />
        {hasAgreed ? (
          task
        ) : (
          <ConsentBar
            consent={signing.consent}
            onReadDisclosure={readDisclosure}
            onDecline={askToDecline}
          />
        )}
      </section>

      {pad && (
        <PadSheet
          kind={pad.kind}
          signerName={walk.signerName}
          onAdopt={signature => signing.adopt(pad, signature)}
          onClose={signing.closePad}
        />
      )}
      {sheet === 'details' && (
        <Sheet title='About this request' onClose={closeSheet}>
          {details}
        </Sheet>
      )}
      {sheet === 'disclosure' && (
        <DisclosureSheet
          sender={document.sender}
          onAgree={hasAgreed ? undefined : agreeInSheet}
          onClose={closeSheet}
        />
      )}
      <DeclineSheet
        link={link}
        isOpen={sheet === 'decline'}
        onClose={closeSheet}
      />
    </div>
  );
}
