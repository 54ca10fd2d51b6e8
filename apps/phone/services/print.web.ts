import type { DownloadedFile } from './documents';

const ONLY_THE_PAGES = `
  #paper { display: none }
  @page { size: A4; margin: 0 }
  @media print {
    html, body { height: auto !important; overflow: visible !important; background: none !important }
    body > :not(#paper) { display: none !important }
    #paper { display: block }
    #paper img { display: block; max-width: 100%; max-height: 100vh; break-inside: avoid }
  }`;

async function copyOf({ src, alt }: HTMLImageElement): Promise<HTMLImageElement> {
  const copy = Object.assign(new Image(), { src, alt });
  await copy.decode();
  return copy;
}

/** A browser prints only its own document, so the pages that the preview drew take the app's place on paper. */
export async function printFile({ name }: DownloadedFile): Promise<void> {
  const preview = document.querySelector(`[data-pdf="${CSS.escape(name)}"]`);
  const pages = preview ? Array.from(preview.querySelectorAll('img')) : [];
  if (pages.length === 0) throw new Error('Wait for the preview to appear, then print.');

  const paper = Object.assign(document.createElement('div'), { id: 'paper' });
  const style = Object.assign(document.createElement('style'), { textContent: ONLY_THE_PAGES });
  paper.append(style, ...(await Promise.all(pages.map(copyOf))));
  document.getElementById(paper.id)?.remove();
  document.body.append(paper);
  window.addEventListener('afterprint', () => paper.remove(), { once: true });
  window.print();
}
