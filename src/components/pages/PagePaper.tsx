import type { PageFrame } from '@paraph/domain/rules/pageCamera';
import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, View } from 'react-native';

import { useDevice } from '../../core/device/DeviceContext';
import { useCachedFile } from '../../hooks/useCachedFile';
import { Spinner } from '../Spinner';
import { Magnified } from './Magnified';
import { PageProblem } from './PageProblem';
import { pagePdfUrl, type PageSource } from './pageSource';
import { SpokenPage } from './SpokenPage';

// Android's PDF view keeps 120 tiles of 256 pixels, and blurs what is left over.
const MAX_PDF_PIXELS = 6_000_000;

/** How much larger than its frame it is worth drawing a page. */
function sharpness({ width, height }: PageFrame, zoom: number): number {
  const most = Math.sqrt(MAX_PDF_PIXELS / (width * height)) / PixelRatio.get();
  return Math.min(zoom, most);
}

interface PdfLayerProps {
  path: string;
  frame: PageFrame;
  by: number;
  onLoad: () => void;
  onError: () => void;
}

function PdfLayer({
  path,
  frame,
  by,
  onLoad,
  onError,
}: PdfLayerProps): ReactNode {
  const { PdfPage } = useDevice();
  const [isLoaded, setLoaded] = useState(false);

  return (
    <View
      aria-hidden
      pointerEvents='none'
      className='absolute inset-0'
      style={{ opacity: isLoaded ? 1 : 0 }}>
      <Magnified size={frame} by={by}>
        <PdfPage
          path={path}
          width={frame.width * by}
          height={frame.height * by}
          onLoad={() => {
            setLoaded(true);
            onLoad();
          }}
          onError={onError}
        />
      </Magnified>
    </View>
  );
}

interface PagePaperProps extends PageSource {
  frame: PageFrame;
  zoom: number;
}

/** The printed page. Memoised, because Android reloads it on any new prop. */
export const PagePaper = memo(function PagePaper({
  basePath,
  bearer,
  frame,
  zoom,
}: PagePaperProps): ReactNode {
  const { t } = useTranslation('pages');
  const { page } = frame;
  const { path, error, retry } = useCachedFile(
    pagePdfUrl(basePath, page),
    bearer,
  );
  const [status, setStatus] = useState<'loading' | 'shown' | 'broken'>(
    'loading',
  );

  if (error || status === 'broken') {
    const tryAgain = (): void => {
      setStatus('loading');
      retry();
    };
    return <PageProblem page={page} error={error} onRetry={tryAgain} />;
  }

  // The PDF view fits its page once, at load, so each size gets a view of its
  // own. The unzoomed one stays beneath, and the page is never blank meanwhile.
  const layers = [...new Set([sharpness(frame, 1), sharpness(frame, zoom)])];

  return (
    <View className='absolute inset-0 items-center bg-paper'>
      {status === 'loading' && (
        <View accessible aria-label={t('loading', { page })} className='pt-24'>
          <Spinner colour='pen' />
        </View>
      )}
      {path !== null &&
        layers.map(by => (
          <PdfLayer
            key={frame.width * by}
            path={path}
            frame={frame}
            by={by}
            onLoad={() => setStatus('shown')}
            onError={() => setStatus('broken')}
          />
        ))}
      <SpokenPage basePath={basePath} bearer={bearer} page={page} />
    </View>
  );
});
