import { asText } from '../../components/basics/html';
import type { PayeeAccount } from '../../stores/shop';
import { LOGO_SVG } from '../../theme/logo';
import { LIGHT } from '../../theme/palette';
import { groupedNumber } from './AccountBoard';

export const SIGN_TITLE = 'Pay here';

// Dark on white, which a photocopier keeps. Sizes follow the page's width, whatever the printer.
const STYLE = `
  @page { size: A4; margin: 12mm }
  body { margin: 0; padding: 8vw 3vw; border: 1.2vw solid ${LIGHT.brand}; border-radius: 5vw; color: ${LIGHT.text};
    font: 4vw/1.2 system-ui, sans-serif; text-align: center; overflow-wrap: anywhere }
  h1 { margin: 0; color: ${LIGHT.brand}; font-size: 15vw }
  dt { margin-top: 6vw; color: ${LIGHT.muted} }
  dd { margin: 0; font-size: 6.5vw; font-weight: 700 }
  .number { font-size: 11vw; white-space: nowrap }
  footer { margin-top: 9vw; font-size: 3.2vw }
  svg { display: block; width: 8vw; height: 8vw; margin: 3vw auto 1vw }`;

export const signHtml = ({ name, bank, number }: PayeeAccount, businessName: string): string =>
  `<!doctype html>
<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width">
<title>${SIGN_TITLE}</title><style>${STYLE}</style></head>
<body><h1>${SIGN_TITLE}</h1><dl>
<dt>Account number</dt><dd class="number">${asText(groupedNumber(number))}</dd>
<dt>Bank</dt><dd>${asText(bank)}</dd>
<dt>Account name</dt><dd>${asText(name)}</dd></dl>
<footer>Transfer from any Nigerian bank. Check the name before you send.${LOGO_SVG}${asText(businessName)}</footer>
</body></html>`;
