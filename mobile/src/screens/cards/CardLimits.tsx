import { formatNaira, readAmount } from '@money-transfer/core/money/naira';
import { accept, type Reader } from '@money-transfer/core/common/reading';
import type { ReactElement } from 'react';
import { amountText } from '../../components/money/amount-text';
import { AmountField } from '../../components/money/AmountField';
import { Page } from '../../components/layout/Page';
import { Stack } from '../../components/layout/Stack';
import { Text } from '../../components/basics/Text';
import { useIfFocused } from '../../hooks/common/useIfFocused';
import { showChanged } from '../../hooks/cards/useCards';
import { useFormRequest } from '../../hooks/common/useFormRequest';
import { useReaderForm } from '../../hooks/common/useReaderForm';
import { changeCard } from '../../services/cards/cards';
import { leaveScreen } from './routes';
import { SaveBar } from './SaveBar';
import type { CardProps } from './WithCard';

const readLimit: Reader<number | null> = (typed) =>
  typed.trim() === '' ? accept(null) : readAmount(typed);

const READERS = {
  purchaseLimitKobo: readLimit,
  dailyLimitKobo: readLimit,
  monthlyLimitKobo: readLimit,
};

const limitText = (limitKobo: number | null): string => (limitKobo ? amountText(limitKobo) : '');

export function CardLimits({ card }: CardProps): ReactElement {
  const ifFocused = useIfFocused();
  const { controls } = card;
  const form = useReaderForm(READERS, {
    purchaseLimitKobo: limitText(controls.purchaseLimitKobo),
    dailyLimitKobo: limitText(controls.dailyLimitKobo),
    monthlyLimitKobo: limitText(controls.monthlyLimitKobo),
  });
  const saving = useFormRequest(form, (limits) =>
    showChanged(changeCard(card.id, limits)).then(() => ifFocused(leaveScreen)),
  );
  const field = { control: form.control, placeholder: 'No limit' };

  return (
    <Page title="Spending limits" footer={<SaveBar {...saving} />}>
      <Text colour="muted">
        A purchase that would pass a limit is declined, for free. Leave one empty for no limit.
      </Text>
      <Stack>
        <AmountField {...field} name="purchaseLimitKobo" label="For one purchase" />
        <AmountField
          {...field}
          name="dailyLimitKobo"
          label="For a day"
          hint={`${formatNaira(card.spentTodayKobo)} used today.`}
        />
        <AmountField
          {...field}
          name="monthlyLimitKobo"
          label="For a month"
          hint={`${formatNaira(card.spentThisMonthKobo)} used this month.`}
        />
      </Stack>
    </Page>
  );
}
