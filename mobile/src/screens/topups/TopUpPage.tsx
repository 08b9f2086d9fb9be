import type { TopUp } from '@money-transfer/core/top-ups/api';
import { MAX_BATCH_LINES } from '@money-transfer/core/money/limits';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { BalanceLine } from '../../components/money/BalanceLine';
import { Button } from '../../components/basics/Button';
import { Page } from '../../components/layout/Page';
import { useBuyTopUp } from './useBuyTopUp';
import { useOnline } from '../../hooks/common/useOnline';
import { changeLines } from '../../stores/top-up-list';
import { Shortfall } from './Shortfall';
import { TopUpMenu } from './TopUpMenu';

interface TopUpPageProps {
  title: 'Airtime' | 'Data';
  forList: boolean;
  /** What it would cost as the form stands. */
  priceKobo: number | undefined;
  /** Checks the form, and hands over its top-up if all is well. */
  onSubmit: (proceed: (topUp: TopUp) => void) => unknown;
  /** Pinned above the button. */
  summary?: ReactNode;
  scroll?: boolean;
  children: ReactNode;
}

/** The frame that Airtime and Data share, whether they pay at once or add a line to a list. */
export function TopUpPage({
  title,
  forList,
  priceKobo,
  onSubmit,
  summary,
  ...page
}: TopUpPageProps): ReactElement {
  const navigation = useNavigation();
  const online = useOnline();
  const buy = useBuyTopUp();

  function addToList(topUp: TopUp): void {
    // A second tap can land while the screen is sliding away.
    if (!navigation.isFocused()) return;
    changeLines((lines) => [...lines, topUp].slice(0, MAX_BATCH_LINES));
    navigation.goBack();
  }

  const footer = forList ? (
    <Button label="Add to list" onPress={() => onSubmit(addToList)} />
  ) : (
    <>
      <Shortfall priceKobo={priceKobo} />
      <BalanceLine />
      <Button label="Continue" disabled={!online} onPress={() => onSubmit(buy)} />
    </>
  );
  return (
    <Page
      title={forList ? `Add ${title.toLowerCase()}` : title}
      action={!forList && <TopUpMenu />}
      footer={
        <>
          {summary}
          {footer}
        </>
      }
      {...page}
    />
  );
}
