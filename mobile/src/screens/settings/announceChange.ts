import { notify } from '../../components/feedback/notices';

export const announceChange = (secret: string): void =>
  notify.success(`Your ${secret} is changed`, 'Any other phone has been signed out.');
