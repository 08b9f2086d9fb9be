import type { View } from 'react-native';

const download = (href: string, name: string): void =>
  Object.assign(document.createElement('a'), { href, download: name }).click();

export async function shareAsImage(view: View, title: string): Promise<void> {
  // In a browser this library draws the page again on a canvas, and is too large to load up front.
  const { captureRef } = await import('react-native-view-shot');
  download(await captureRef(view, { format: 'png', result: 'data-uri' }), `${title}.png`);
}

export async function saveAsCsv(csv: string, title: string): Promise<void> {
  const address = URL.createObjectURL(new Blob([csv], { type: 'text/csv' }));
  download(address, `${title}.csv`);
  URL.revokeObjectURL(address);
}

/** A browser makes PDFs through its print dialog, here for a frame that holds only the document. */
export async function saveAsPdf(html: string, title: string): Promise<void> {
  document.getElementById('print-frame')?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: 'print-frame',
    title,
    srcdoc: html,
  });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}
