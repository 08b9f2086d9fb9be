import { textReader } from '../../common/fields';

export const HANDOVER_NOTE_MAX_LENGTH = 80;

export const readHandoverNote = textReader({
  label: 'note',
  maxLength: HANDOVER_NOTE_MAX_LENGTH,
  mayBeEmpty: true,
});
