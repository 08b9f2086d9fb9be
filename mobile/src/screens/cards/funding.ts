import { AMOUNT_RULES } from '@money-transfer/core/money/limits';
import { naira } from '@money-transfer/core/money/naira';
import { amountReader } from '../../components/money/amount-text';

export const FUNDING_CHIPS_KOBO = [1_000, 2_000, 5_000, 10_000, 20_000, 50_000].map(naira);

export const readFunding = amountReader(AMOUNT_RULES.cardFunding);
