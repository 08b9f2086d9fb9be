import type { Reader } from '@money-transfer/core/common/reading';
import { naira } from '@money-transfer/core/money/naira';
import { amountReader } from '../../components/money/amount-text';
import { useAmountRule } from '../../hooks/home/useBusinessTerms';
import { useBusiness } from '../../stores/business';

export const FUNDING_CHIPS_KOBO = [1_000, 2_000, 5_000, 10_000, 20_000, 50_000].map(naira);

export const useFundingReader = (): Reader<number> => amountReader(useAmountRule('cardFunding'));

export const useCreationFeeKobo = (): number => useBusiness(({ fees }) => fees.cardCreationKobo);
