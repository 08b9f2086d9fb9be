// The frame that receipts and statements share as PDFs.
import { asText } from '../../components/basics/html';
import { useBusiness } from '../../stores/business';
import { LOGO_SVG } from '../../theme/logo';
import { LIGHT } from '../../theme/palette';

// System fonts, since every phone's has ₦ and the marks of Nigerian names.
const STYLE = `
  @page { size: A4; margin: 18mm }
  body { margin: 0 auto; color: ${LIGHT.text}; font: 14px/1.45 system-ui, sans-serif;
    -webkit-print-color-adjust: exact; print-color-adjust: exact }
  header { display: flex; align-items: center; gap: 10px; color: ${LIGHT.brand}; font-size: 18px; font-weight: 700 }
  header svg { width: 32px; height: 32px }
  header span { margin-left: auto; color: ${LIGHT.muted}; font-size: 14px; font-weight: 400 }
  table { width: 100%; border-collapse: collapse }`;

interface PrintedPage {
  title: string;
  /** Beside the logo, such as "Transaction receipt". */
  kind: string;
  style: string;
  body: string;
}

export const printedPage = ({ title, kind, style, body }: PrintedPage): string => `<!doctype html>
<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width">
<title>${asText(title)}</title><style>${STYLE}${style}</style></head>
<body><header>${LOGO_SVG}${asText(useBusiness.getState().name)}<span>${kind}</span></header>
${body}
</body></html>`;
