// Each partner sits behind a small HTTP protocol of ours. We call `<address>/<path>` with
// `Authorization: Bearer <api key>`; it calls `POST /notices/<partner>`, signed as
// https://www.standardwebhooks.com describes.
import { z } from 'zod';
import { withoutInvisibles } from '../common/reading';

export const PARTNERS = ['bank', 'biller', 'issuer', 'sms', 'push'] as const;
export type PartnerName = (typeof PARTNERS)[number];

/** The partners that take orders and hold money. */
export const ORDER_PARTNERS = ['bank', 'biller', 'issuer'] as const;
export type OrderPartner = (typeof ORDER_PARTNERS)[number];

export interface PartnerAccess {
  url: string;
  apiKey: string;
  /** Base64. A notice signed with any of them is accepted, so they can be rotated. */
  noticeSecrets: string[];
}

const PARTNER_TEXT_MAX_LENGTH = 200;

/** Words from outside are tidied and never refused: a stray byte must not hold up money. */
export const PartnerText = z.string().overwrite((text) =>
  Array.from(
    withoutInvisibles(text)
      .replace(/[\p{Cc}\p{Cs}\s]+/gu, ' ')
      .trim(),
  )
    .slice(0, PARTNER_TEXT_MAX_LENGTH)
    .join(''),
);
