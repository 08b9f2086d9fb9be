import { textReader } from '../common/fields';

/** A device that nobody has used for this long must sign in again. */
export const UNUSED_DEVICE_DAYS = 90;

export const DEVICE_NAME_MAX_LENGTH = 40;

export const readDeviceName = textReader({
  label: 'device name',
  maxLength: DEVICE_NAME_MAX_LENGTH,
});
