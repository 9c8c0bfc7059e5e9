import { getDocument, GlobalWorkerOptions, PDFWorker } from 'pdfjs-dist';
import workerSrc from 'pdfjs-dist/build/pdf.worker.min.mjs?url';
import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';

import type { PdfPageProps } from '../../../src/core/device/types';

GlobalWorkerOptions.workerSrc = workerSrc;
const worker = new PDFWorker();

async function drawPage(pdf: Blob, width: number): Promise<HTMLCanvasElement> {
  const loading = getDocument({ data: await pdf.arrayBuffer(), worker });
  const page = await (await loading.promise).getPage(1);
  const scale =
    (width * devicePixelRatio) / page.getViewport({ scale: 1 }).width;
  const viewport = page.getViewport({ scale });

  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  canvas.style.cssText = 'display: block; width: 100%; height: 100%';
  await page.render({ canvas, viewport }).promise;
  await loading.destroy();
  return canvas;
}

/** Stands in for react-native-pdf, which draws nothing in a browser. */
export function CanvasPdfPage({
  pdf,
  width,
  height,
  onLoad,
  onError,
}: PdfPageProps & { pdf: Blob }): ReactNode {
  const frame = useRef<HTMLDivElement>(null);
  const show = useEffectEvent((canvas: HTMLCanvasElement) => {
    frame.current?.replaceChildren(canvas);
    onLoad();
  });
  const fail = useEffectEvent(onError);

  useEffect(() => {
    drawPage(pdf, width).then(
      canvas => show(canvas),
      () => fail(),
    );
  }, [pdf, width]);

  return <div ref={frame} style={{ width, height }} />;
}
