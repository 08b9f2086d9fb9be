import { formatNaira, readAmount } from '@money-transfer/core/money';
import { accept, type Reader } from '@money-transfer/core/reading';
import type { ReactElement } from 'react';
import { amountText } from '../../components/amount-text';
import { AmountField } from '../../components/AmountField';
import { Page } from '../../components/Page';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { showChanged } from '../../hooks/useCards';
import { useFormRequest } from '../../hooks/useFormRequest';
import { useReaderForm } from '../../hooks/useReaderForm';
import { changeCard } from '../../services/cards';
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
  const { controls } = card;
  const form = useReaderForm(READERS, {
    purchaseLimitKobo: limitText(controls.purchaseLimitKobo),
    dailyLimitKobo: limitText(controls.dailyLimitKobo),
    monthlyLimitKobo: limitText(controls.monthlyLimitKobo),
  });
  const saving = useFormRequest(form, (limits) =>
    showChanged(changeCard(card.id, limits)).then(leaveScreen),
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
