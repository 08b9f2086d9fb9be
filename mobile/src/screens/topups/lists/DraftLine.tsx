import type { TopUp } from '@money-transfer/core/top-ups/api';
import { describeBundle } from '@money-transfer/core/top-ups/bundles';
import { formatNairaShort } from '@money-transfer/core/money/naira';
import { moveNote } from '@money-transfer/core/top-ups/guard';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Callout } from '../../../components/feedback/Callout';
import { IconButton } from '../../../components/basics/IconButton';
import { withReplacement } from '../useBuyTopUp';
import { useSavedNumbers } from '../../../hooks/topups/useSavedNumbers';
import { replaceLine } from '../../../stores/top-up-list';
import { goTo } from '../../../navigation/routes';
import { SPACE } from '../../../theme/metrics';
import { LineRow } from './LineRow';

export const isWithdrawn = ({ bundle }: TopUp): boolean => bundle?.active === false;

/** One line of the list, with anything that stands in the way of paying it. */
export function DraftLine({ line, problem }: { line: TopUp; problem?: string }): ReactElement {
  const { labelOf } = useSavedNumbers();

  const nearest = withReplacement(line);
  const remedy = nearest?.bundle && {
    label: `Use ${describeBundle(nearest.bundle)} for ${formatNairaShort(nearest.amountKobo)}`,
    onPress: () => replaceLine(line, nearest),
  };
  const message =
    problem ?? moveNote(line) ?? (isWithdrawn(line) && 'This bundle is no longer on sale.');
  const remove = (
    <View style={styles.remove}>
      <IconButton
        icon="x"
        size={18}
        colour="muted"
        label={`Remove ${labelOf(line.phone)}`}
        onPress={() => replaceLine(line)}
      />
    </View>
  );
  return (
    <View style={!!message && styles.flagged}>
      <LineRow
        line={line}
        action={remove}
        onPress={() => goTo(line.bundle ? 'Data' : 'Airtime', { forList: true, editing: line })}
      />
      {!!message && <Callout tone="waiting" message={message} action={remedy} />}
    </View>
  );
}

const styles = StyleSheet.create({
  remove: { marginRight: -SPACE.md },
  flagged: { paddingBottom: SPACE.md },
});
