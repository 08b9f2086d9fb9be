import { getStringAsync, setStringAsync } from 'expo-clipboard';

/** False when the system refused, as a browser may. */
export const copyText = (text: string): Promise<boolean> => setStringAsync(text);

export const pasteText = (): Promise<string> => getStringAsync();
