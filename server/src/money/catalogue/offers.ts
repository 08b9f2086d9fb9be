import { Bonus, MAX_BONUSES } from '@money-transfer/core/money/api/products';
import { Offer } from '@money-transfer/core/partners/catalogue';
import { PartnerText } from '@money-transfer/core/partners/common';
import { NETWORKS } from '@money-transfer/core/top-ups/networks';
import { lowered, trimmed, wholeNumber, type Fields, type PartnerList } from '../partner-lists';

/** The user chooses how much of these to buy. */
const UNPRICED: unknown[] = ['airtime', 'electricity'];
const TOP_UPS: unknown[] = ['airtime', 'data'];

/** A size or a validity only describes an offer, so it is rounded down, and zero is none. */
function measure(value: unknown): unknown {
  const number = wholeNumber(value);
  return typeof number === 'number' ? Math.floor(Math.max(number, 0)) || undefined : number;
}

/** A plan is ranked without its bonuses, so one that cannot be read is left out and the plan stays. */
const readBonuses = (listed: unknown): Bonus[] =>
  [listed]
    .flat()
    .flatMap((bonus) => {
      const { use, allowanceMb, minutes } = { ...(bonus as Fields) };
      const { data } = Bonus.safeParse({
        use: PartnerText.safeParse(lowered(use)).data,
        allowanceMb: measure(allowanceMb) ?? undefined,
        minutes: wholeNumber(minutes) || undefined,
      });
      return data ?? [];
    })
    .slice(0, MAX_BONUSES);

function tidy(listed: Fields): Fields {
  const filled = Object.entries(listed).filter(([, value]) => value !== null && value !== '');
  const offer = Object.fromEntries(filled);
  const [category, priceKobo] = [lowered(offer.category), wholeNumber(offer.priceKobo)];
  return {
    ...offer,
    category,
    provider: lowered(offer.provider),
    providerName: offer.providerName ?? offer.provider,
    code: Number.isSafeInteger(offer.code) ? String(offer.code) : trimmed(offer.code),
    priceKobo: UNPRICED.includes(category) && !priceKobo ? null : priceKobo,
    allowanceMb: measure(offer.allowanceMb),
    validityHours: measure(offer.validityHours),
    restrictions: offer.restrictions && [offer.restrictions].flat().map(lowered),
    bonuses: readBonuses(offer.bonuses),
    unlimited: [true, 'true'].some((yes) => yes === lowered(offer.unlimited)),
    speedMbps: measure(offer.speedMbps),
    sample: offer.sample === true,
  };
}

const isOnOurNetworks = ({ category, provider }: Offer): boolean =>
  !TOP_UPS.includes(category) || NETWORKS.some((network) => network === provider);

export const OFFERS: PartnerList<Offer> = {
  partner: 'biller',
  path: '/catalogue',
  field: 'offers',
  maxItems: 20_000,
  key: 'code',
  tidy,
  item: Offer.refine(({ name }) => name, { path: ['name'], error: 'It is empty.' }).refine(
    isOnOurNetworks,
    { path: ['provider'], error: 'We do not serve that network.' },
  ),
};
