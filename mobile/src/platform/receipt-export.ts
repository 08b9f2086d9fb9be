import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

const A4_POINTS = { width: 595, height: 842 };

export async function shareAsImage(view: View, title: string): Promise<void> {
  const uri = await captureRef(view, { format: 'png' });
  // iOS gives a bare path where the share sheet needs an address.
  const file = uri.startsWith('/') ? `file://${uri}` : uri;
  await shareAsync(file, { mimeType: 'image/png', UTI: 'public.png', dialogTitle: title });
}

/** The share sheet is where both platforms offer to save a file. */
export async function saveAsPdf(html: string, title: string): Promise<void> {
  const { uri } = await printToFileAsync({ html, ...A4_POINTS });
  await shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: title });
}
