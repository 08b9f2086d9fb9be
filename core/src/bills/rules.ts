import { digitsReader } from '../common/fields';

export const METER_TYPES = ['prepaid', 'postpaid'] as const;
export type MeterType = (typeof METER_TYPES)[number];

// Loose on purpose: lengths differ by company and by year, so the biller's lookup decides.
export const readSmartcardNumber = digitsReader('smartcard number', 8, 14);
export const readMeterNumber = digitsReader('meter number', 6, 20);
