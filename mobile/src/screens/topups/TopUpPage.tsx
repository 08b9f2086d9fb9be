import type { TopUp } from '@money-transfer/core/top-ups/api';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from '../../components/layout/Stack';
import { BalanceLine } from '../../components/money/BalanceLine';
import { Button } from '../../components/basics/Button';
import { Page } from '../../components/layout/Page';
import { useBuyTopUp } from './useBuyTopUp';
import { useOnline } from '../../hooks/common/useOnline';
import type { ScreenProps } from '../../navigation/routes';
import { addRoutineLines } from '../../stores/routine-lines';
import { changeLines, replaceLine } from '../../stores/top-up-list';
import { Shortfall } from './Shortfall';
import { TopUpMenu } from './TopUpMenu';

interface TopUpPageProps {
  title: 'Airtime' | 'Data';
  /** Whom it is for, where the form does not say. */
  whose?: string;
  forList: boolean;
  /** The line of the list that it replaces. */
  editing?: TopUp;
  /** What it would cost as the form stands. */
  priceKobo: number | undefined;
  /** Checks the form, and hands over its top-up if all is well. */
  onSubmit: (proceed: (topUp: TopUp) => void) => unknown;
  /** The bundle that is chosen. For a person chosen beforehand, each new one opens Confirm. */
  chosenId?: string;
  /** Pinned above the button. */
  summary?: ReactNode;
  /** Beside More, in the header. */
  action?: ReactNode;
  /** Puts the balance beside the button, to leave room above. */
  compact?: boolean;
  scroll?: boolean;
  children: ReactNode;
}

/** The frame that Airtime and Data share, whether they pay at once or add a line to a list. */
export function TopUpPage({
  title,
  whose,
  action,
  compact,
  forList,
  editing,
  priceKobo,
  onSubmit,
  chosenId,
  summary,
  ...page
}: TopUpPageProps): ReactElement {
  const navigation = useNavigation();
  const { params } = useRoute<ScreenProps<'Airtime' | 'Data'>['route']>();
  const online = useOnline();
  const buy = useBuyTopUp();

  function addToList(topUp: TopUp): void {
    // A second tap can land while the screen is sliding away.
    if (!navigation.isFocused()) return;
    if (params?.forRoutine) addRoutineLines(topUp);
    else if (editing) replaceLine(editing, topUp);
    else changeLines((lines) => [...lines, topUp]);
    navigation.goBack();
  }

  const goOn = useEffectEvent(() => params?.phone && online && onSubmit(buy));
  useEffect(() => void (chosenId && goOn()), [chosenId]);

  const footer = forList ? (
    <Button
      label={editing ? 'Change line' : params?.forRoutine ? 'Add to routine' : 'Add to list'}
      compact={compact}
      onPress={() => onSubmit(addToList)}
    />
  ) : (
    <>
      <Shortfall priceKobo={priceKobo} />
      <Stack row={compact} gap="sm" style={compact && styles.wrapping}>
        <BalanceLine />
        <Button
          label="Continue"
          compact={compact}
          disabled={!online}
          onPress={() => onSubmit(buy)}
          style={compact && styles.beside}
        />
      </Stack>
    </>
  );
  return (
    <Page
      title={[forList ? `${editing ? 'Change' : 'Add'} ${title.toLowerCase()}` : title, whose]
        .filter(Boolean)
        .join(' for ')}
      action={
        <>
          {action}
          {!forList && <TopUpMenu />}
        </>
      }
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

const styles = StyleSheet.create({ wrapping: { flexWrap: 'wrap' }, beside: { flexGrow: 1 } });
