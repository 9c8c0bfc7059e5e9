import { FIRST_IMAGE_WIDTH } from '@paraph/domain/signingPage';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { Button } from '../../components/Button';
import type { PageSource } from '../link/pageSource';

// A page that only flies past is not worth asking the server for.
const SETTLE_MS = 80;

interface PageContentProps {
  source: PageSource;
  page: number;
  /** Of the image, in pixels. */
  width: number;
  /** The fields, which lie over the image. */
  children: ReactNode;
}

export function PageContent({
  source,
  page,
  width,
  children,
}: PageContentProps): ReactElement {
  const [givenUrl, setGivenUrl] = useState(
    page === 1 ? source.firstImageUrl : null,
  );
  const [loadedUrl, setLoadedUrl] = useState<string | null>(null);
  const [text, setText] = useState('');
  const [failed, setFailed] = useState(false);
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    const leaving = new AbortController();
    const { signal } = leaving;

    async function load(): Promise<void> {
      setFailed(false);
      if (!givenUrl || width > FIRST_IMAGE_WIDTH) {
        const image = await source.image(page, width, signal);
        setLoadedUrl(URL.createObjectURL(image));
      }
      setText(await source.text(page, signal));
    }

    const settling = setTimeout(() => {
      load().catch(() => setFailed(!signal.aborted));
    }, SETTLE_MS);
    return () => {
      clearTimeout(settling);
      leaving.abort();
    };
  }, [source, page, width, givenUrl, attempt]);

  useEffect(
    () => (loadedUrl ? () => URL.revokeObjectURL(loadedUrl) : undefined),
    [loadedUrl],
  );

  const url = loadedUrl ?? givenUrl;
  if (failed && !url) {
    return (
      <div className='page-failure'>
        This page could not be loaded.
        <Button onClick={() => setAttempt(attempt + 1)}>Try again</Button>
      </div>
    );
  }

  return (
    <>
      {url ? (
        <img
          className='page-image'
          src={url}
          alt={`Page ${page}`}
          onError={() => setGivenUrl(null)}
        />
      ) : (
        <div className='page-skeleton' />
      )}
      <p className='screen-reader-only'>{text}</p>
      {children}
    </>
  );
}
