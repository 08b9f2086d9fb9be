import { z } from 'zod';
import { pageOf, Pin, typed } from '../../common/api';
import { readMerchant, readMerchantName } from '../design';
import { CATEGORIES } from './categories';

/** One thing that is known of a descriptor besides its words. */
export const MerchantNote = z.object({
  merchant: z.string(),
  name: z.string().optional().describe('What the holder calls it.'),
  sameAs: z.string().optional().describe('Joined to this one, by the holder or by a merchant id.'),
  unjoined: z.literal(true).optional().describe('The holder undid that, so no id joins it again.'),
  apart: z.literal(true).optional().describe('It is not the merchant that its words suggest.'),
});
export type MerchantNote = z.infer<typeof MerchantNote>;

export const KnownMerchant = z.object({
  name: z.string(),
  category: z.enum(CATEGORIES),
  descriptors: z.array(z.string()).describe('The latest of each spelling, newest first.'),
});
export type KnownMerchant = z.infer<typeof KnownMerchant>;

export const MerchantList = pageOf(KnownMerchant).extend({ notes: z.array(MerchantNote) });
export type MerchantList = z.infer<typeof MerchantList>;

const merchant = typed(readMerchant).describe('Any descriptor of the merchant.');

export const MerchantNaming = z.object({ merchant, name: typed(readMerchantName) });
export type MerchantNaming = z.infer<typeof MerchantNaming>;

export const MerchantPairing = z.object({
  merchant,
  other: typed(readMerchant),
  same: z.boolean().describe('True joins `merchant` to `other`. False takes it away from `other`.'),
  pin: Pin.describe('Either answer can let a charge past a block or a lock.'),
});
export type MerchantPairing = z.infer<typeof MerchantPairing>;
