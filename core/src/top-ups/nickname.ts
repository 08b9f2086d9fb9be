import { textReader } from '../common/fields';

export const NICKNAME_MAX_LENGTH = 40;

export const readNickname = textReader({ label: 'name', maxLength: NICKNAME_MAX_LENGTH });
