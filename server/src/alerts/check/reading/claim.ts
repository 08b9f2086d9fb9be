// Which of a message's figures it claims as the payment, and whether that is what came.
import { naira, sumKobo } from '@money-transfer/core/money/naira';
import { figuresIn, type Figure, type Role } from './figures';

/** No bank or agent charges more, so a larger "fee" is something else in disguise. */
const MAX_FEE_KOBO = naira(500);
/** Smaller numbers with no mark of money are counts, or parts of names. */
const SMALLEST_BARE_KOBO = naira(1_000);
/** A slip of the thumb adds one digit to a figure, not two. */
const BEYOND_A_SLIP = 100;

const STAMP_DUTY_KOBO = naira(50);
const andWithDuty = (feesKobo: number[]): number[] =>
  feesKobo.flatMap((feeKobo) => [feeKobo, feeKobo + STAMP_DUTY_KOBO]);
/** The banks' fees for a transfer, with VAT. Some debit alerts add them into the amount. */
const TAXED_CHARGES_KOBO = andWithDuty([1_075, 2_687, 2_688, 5_375]);
const USUAL_CHARGES_KOBO = [...andWithDuty([0, 1_000, 2_500, 5_000]), ...TAXED_CHARGES_KOBO];

export interface Claim {
  kobo: number | null;
  /** What the digits of the payment spell, when its commas make it unreadable. */
  garbledKobo: number | null;
  /** False when the figure may not be money at all. */
  isSure: boolean;
  /** It tells what left the sender's account, so its amount may hold their bank's charges. */
  isDebit: boolean;
  feesKobo: number;
  figures: Figure[];
}

const amountsOf = (figures: Figure[], ...roles: Role[]): number[] =>
  figures.flatMap(({ role, kobo }) => (kobo && roles.includes(role) ? kobo : []));

/** A receipt may list a fee that it then waives. */
const isWithinFees = (excessKobo: number, feesKobo: number): boolean =>
  excessKobo > 0 && excessKobo <= feesKobo;

/** "You were debited 5,010 for a transfer of 5,000. Fee 10" has a total that is not called one. */
function withTotalsNamed(figures: Figure[], feesKobo: number): Figure[] {
  const paid = amountsOf(figures, 'payment', 'likely');
  const isTotal = ({ role, kobo }: Figure): boolean =>
    (role === 'payment' || role === 'likely') &&
    paid.some((paidKobo) => isWithinFees((kobo ?? 0) - paidKobo, feesKobo));
  return figures.map((figure) => (isTotal(figure) ? { ...figure, role: 'total' } : figure));
}

export function claimIn(text: string): Claim {
  const found = figuresIn(text);
  const feesKobo = sumKobo(amountsOf(found, 'fee').filter((kobo) => kobo <= MAX_FEE_KOBO));
  const figures = withTotalsNamed(found, feesKobo);
  const totals = amountsOf(figures, 'total').map((kobo) => kobo - feesKobo);
  const sure = [amountsOf(figures, 'payment'), amountsOf(figures, 'likely'), totals].find(
    (amounts) => amounts.some((kobo) => kobo > 0),
  );
  const garbled = figures.find(({ role, garbledKobo }) => role === 'payment' && garbledKobo);
  return {
    // Of several, the largest is what a trader would be asked to believe.
    kobo: Math.max(0, ...(sure ?? amountsOf(figures, 'bare'))) || null,
    garbledKobo: garbled?.garbledKobo ?? null,
    isSure: !!sure,
    isDebit: /(?<![a-z])(?:dr|debit|debited|total)\b/.test(text),
    feesKobo,
    figures,
  };
}

/** What a credit may be for, to be the payment that is claimed. */
export const amountsFitting = ({ kobo, isDebit }: Claim): number[] =>
  kobo ? [kobo, ...(isDebit ? TAXED_CHARGES_KOBO.map((charges) => kobo - charges) : [])] : [];

/** "The goods na 12,000. I sent 5,000, remaining 7,000" accounts for its larger figure. */
const isExplainedPrice = ({ inSale, kobo }: Figure, figures: Figure[], paidKobo: number): boolean =>
  inSale === 'price' &&
  amountsOf(figures, 'payment').includes(paidKobo) &&
  figures.some((rest) => rest.inSale === 'unpaid' && paidKobo + (rest.kobo ?? 0) === kobo);

/** Whether a figure beside the true one could be taken for the payment. */
function misleads(figure: Figure, { feesKobo, figures }: Claim, paidKobo: number): boolean {
  const { role, kobo } = figure;
  if (role === 'aside') return false;
  if (kobo === null) return role !== 'bare';
  // Points or a coupon may have paid a part, and the receipt then gives the rest too.
  if (role === 'payment')
    return kobo !== paidKobo && kobo > 0 && !amountsOf(figures, 'aside').includes(paidKobo - kobo);
  if (isExplainedPrice(figure, figures, paidKobo)) return false;
  if (role === 'fee') return kobo > MAX_FEE_KOBO && kobo > paidKobo;
  if (role === 'total')
    return kobo > paidKobo + feesKobo && !USUAL_CHARGES_KOBO.includes(kobo - paidKobo - feesKobo);
  return kobo > paidKobo && (role !== 'bare' || kobo >= SMALLEST_BARE_KOBO);
}

export function judge(claim: Claim, paidKobo: number): 'genuine' | 'altered' | 'unclear' {
  const { kobo, garbledKobo, isSure, isDebit, feesKobo, figures } = claim;
  if (figures.length === 0) return 'genuine';
  if (kobo === paidKobo)
    return figures.some((figure) => misleads(figure, claim, paidKobo)) ? 'unclear' : 'genuine';
  if (kobo === null) return (garbledKobo ?? 0) >= paidKobo * BEYOND_A_SLIP ? 'altered' : 'unclear';
  if (!isSure) return 'unclear';

  const excessKobo = kobo - paidKobo;
  const mayHoldCharges =
    isWithinFees(excessKobo, feesKobo) || (isDebit && USUAL_CHARGES_KOBO.includes(excessKobo));
  const isOverstated = excessKobo > 0 && amountsOf(figures, 'payment').includes(kobo);
  const mayMeanIt =
    !isOverstated && amountsOf(figures, 'payment', 'likely', 'bare').includes(paidKobo);
  return mayHoldCharges || mayMeanIt ? 'unclear' : 'altered';
}
