import type { Transaction } from '@money-transfer/core/money/api/transactions';
import { formatNaira } from '@money-transfer/core/money/naira';
import {
  receiptCaution,
  receiptRows,
  tokenRows,
  type ReceiptRow,
} from '@money-transfer/core/money/receipt';
import { shownStatus } from '@money-transfer/core/money/transaction';
import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';
import { DetailRows } from '../../components/layout/DetailRows';
import { Stack } from '../../components/layout/Stack';
import { StatusPill } from '../../components/money/StatusPill';
import { Text } from '../../components/basics/Text';
import { CopyableCodes } from '../../components/money/CopyableCodes';
import { Hem } from '../../components/basics/Hem';
import { Wordmark } from '../../components/basics/Wordmark';
import { RADIUS, SPACE } from '../../theme/metrics';
import { themedStyles } from '../../theme/useTheme';

interface SharedReceiptProps {
  transaction: Transaction;
  holderName?: string;
  /** Without copy buttons or round corners, while its picture is taken. */
  isCapturing: boolean;
  ref: Ref<View>;
}

/** The part of a receipt that is shared. */
export function SharedReceipt({
  transaction,
  holderName,
  isCapturing,
  ref,
}: SharedReceiptProps): ReactElement {
  const styles = useStyles();
  const caution = receiptCaution(transaction);
  const shown = (rows: ReceiptRow[]): ReceiptRow[] =>
    isCapturing ? rows.map((row) => ({ ...row, copy: undefined })) : rows;
  return (
    <View ref={ref} collapsable={false} style={[styles.paper, !isCapturing && styles.rounded]}>
      <Hem />
      <View style={styles.sheet}>
        <Stack gap="sm" style={styles.head}>
          <Wordmark size={24} />
          <Text variant="amount" style={styles.amount}>
            {formatNaira(transaction.amountKobo)}
          </Text>
          <StatusPill status={shownStatus(transaction)} />
          {caution && (
            <Text weight={600} align="center">
              {caution}
            </Text>
          )}
        </Stack>
        <CopyableCodes rows={shown(tokenRows(transaction))} />
        <View style={styles.rows}>
          <DetailRows bare rows={shown(receiptRows(transaction, holderName))} />
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  paper: { overflow: 'hidden', backgroundColor: colours.surface },
  sheet: { gap: SPACE.lg, paddingVertical: SPACE.lg, paddingHorizontal: SPACE.md },
  rows: {
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderColor: colours.rule,
    borderRadius: RADIUS.tile,
  },
  rounded: { borderRadius: RADIUS.panel },
  head: { alignItems: 'center', paddingTop: SPACE.sm },
  amount: { marginTop: SPACE.sm },
}));
