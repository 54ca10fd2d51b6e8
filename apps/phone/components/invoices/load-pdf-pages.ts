/** On the web, pdf.js would slow the first load, so it is fetched when the first invoice opens. */
export const loadPdfPages = () => import('./PdfPages');
