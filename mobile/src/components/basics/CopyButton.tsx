import type { ReactElement } from 'react';
import { copyText } from '../../platform/clipboard';
import type { ColourName } from '../../theme/palette';
import { IconButton } from './IconButton';
import { notify } from '../feedback/notices';

interface CopyButtonProps {
  /** What is copied, such as "Account number". */
  label: string;
  text: string;
  colour?: ColourName;
}

export function CopyButton({ label, text, colour = 'brand' }: CopyButtonProps): ReactElement {
  async function copy(): Promise<void> {
    if (await copyText(text)) notify.success(`${label} copied`);
    else notify.error(`${label} could not be copied`);
  }
  return (
    <IconButton
      icon="copy"
      size={18}
      colour={colour}
      label={`Copy ${label.toLowerCase()}`}
      onPress={copy}
    />
  );
}
