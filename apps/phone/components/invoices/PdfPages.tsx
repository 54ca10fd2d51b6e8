'use dom';

import type { DOMProps } from 'expo/dom';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
// Imported, the worker runs in this thread: a phone's web view cannot start one from the app's files.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import { useEffect, useEffectEvent, useRef } from 'react';

interface Props {
  name: string;
  base64: string;
  /** With the width of all the pages together, divided by their height. */
  onDrawn: (aspectRatio: number) => Promise<void>;
  onFailed: () => Promise<void>;
  dom?: DOMProps;
}

/** 216 dots an inch: sharp when enlarged, and on paper. */
const SCALE = 3;

/** As images, which a browser shrinks smoothly; a canvas shrunk to a phone's width is jagged. */
async function drawPages(base64: string): Promise<HTMLImageElement[]> {
  const task = getDocument({ data: atob(base64), isEvalSupported: false });
  try {
    const pdf = await task.promise;
    const pages: HTMLImageElement[] = [];
    for (let number = 1; number <= pdf.numPages; number++) {
      const page = await pdf.getPage(number);
      const viewport = page.getViewport({ scale: SCALE });
      const { width, height } = viewport;
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      const canvasContext = canvas.getContext('2d');
      if (!canvasContext) throw new Error('There is no memory left for a page.');
      await page.render({ canvasContext, viewport }).promise;
      const image = Object.assign(new Image(), { src: canvas.toDataURL(), alt: `Page ${number}` });
      Object.assign(image.style, { display: 'block', width: '100%' });
      await image.decode();
      pages.push(image);
    }
    return pages;
  } finally {
    await task.destroy();
  }
}

/** Runs in a web view on a phone, since Android has no PDF view of its own. Props cross over as JSON. */
export default function PdfPages({ name, base64, onDrawn, onFailed }: Props) {
  const holder = useRef<HTMLDivElement>(null);
  const fail = useEffectEvent(onFailed);
  const show = useEffectEvent((pages: HTMLImageElement[]) => {
    holder.current?.replaceChildren(...pages);
    return onDrawn(1 / pages.reduce((sum, page) => sum + page.naturalHeight / page.naturalWidth, 0));
  });

  useEffect(() => {
    let isCurrent = true;
    drawPages(base64).then(
      (pages) => void (isCurrent && show(pages)),
      () => void (isCurrent && fail()),
    );
    return () => void (isCurrent = false);
  }, [base64]);

  return (
    <>
      <style>{'body { margin: 0 }'}</style>
      <div ref={holder} data-pdf={name} style={{ width: '100%' }} />
    </>
  );
}
