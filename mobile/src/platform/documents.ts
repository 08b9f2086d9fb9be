import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { keepForSharing, writeForSharing } from './sharedFiles';

const A4_POINTS = { width: 595, height: 842 };

export async function shareAsImage(view: View, title: string): Promise<void> {
  const uri = await captureRef(view, { format: 'png' });
  // iOS gives a bare path where Android gives an address.
  const file = await keepForSharing(uri.startsWith('/') ? `file://${uri}` : uri, `${title}.png`);
  await shareAsync(file, { mimeType: 'image/png', UTI: 'public.png', dialogTitle: title });
}

/** The share sheet is where both platforms offer to save a file. */
export async function saveAsPdf(html: string, title: string): Promise<void> {
  const { uri } = await printToFileAsync({ html, ...A4_POINTS });
  const file = await keepForSharing(uri, `${title}.pdf`);
  await shareAsync(file, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: title });
}

export async function saveAsCsv(csv: string, title: string): Promise<void> {
  const kind = { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' };
  await shareAsync(writeForSharing(csv, `${title}.csv`), { ...kind, dialogTitle: title });
}
