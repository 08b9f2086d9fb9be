import { z } from 'zod';
import { METER_TYPES, readMeterNumber, readSmartcardNumber } from './rules';
import { Code, typed } from '../common/api';

export const CableLookupQuery = z.object({
  provider: Code.toLowerCase(),
  smartcardNumber: typed(readSmartcardNumber),
});
export type CableLookupQuery = z.infer<typeof CableLookupQuery>;

export const CableLookup = z.object({
  lookupId: z.string(),
  customerName: z.string(),
  bouquet: z.string().nullable().describe('The current one. Null when the decoder has none.'),
});
export type CableLookup = z.infer<typeof CableLookup>;

export const MeterLookupQuery = z.object({
  provider: Code.toLowerCase(),
  meterType: z.enum(METER_TYPES, 'Choose prepaid or postpaid.'),
  meterNumber: typed(readMeterNumber),
});
export type MeterLookupQuery = z.infer<typeof MeterLookupQuery>;

export const MeterLookup = z.object({ lookupId: z.string(), customerName: z.string() });
export type MeterLookup = z.infer<typeof MeterLookup>;
