import { copyText } from './clipboard';
import type { ShareOutcome } from './shareText';

/** Few desktop browsers have a share sheet, so the text goes to the clipboard. */
export async function shareText(message: string): Promise<ShareOutcome> {
  await copyText(message);
  return 'copied';
}
