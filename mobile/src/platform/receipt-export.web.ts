import type { View } from 'react-native';

export async function shareAsImage(view: View, title: string): Promise<void> {
  // In a browser this library draws the page again on a canvas, and is too large to load up front.
  const { captureRef } = await import('react-native-view-shot');
  const link = document.createElement('a');
  link.href = await captureRef(view, { format: 'png', result: 'data-uri' });
  link.download = `${title}.png`;
  link.click();
}

/** A browser makes PDFs through its print dialog, here for a frame that holds only the receipt. */
export async function saveAsPdf(html: string, title: string): Promise<void> {
  document.getElementById('receipt-frame')?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: 'receipt-frame',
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
