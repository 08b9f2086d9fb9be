import type { Transaction } from '@money-transfer/core/money/api/transactions';
import { debtRows, giftRows, linkedTransaction } from '@money-transfer/core/money/receipt';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, type View } from 'react-native';
import { Button } from '../../components/basics/Button';
import { Callout } from '../../components/feedback/Callout';
import { DetailRow } from '../../components/layout/DetailRow';
import { ListRow } from '../../components/layout/ListRow';
import { notify } from '../../components/feedback/notices';
import { Page } from '../../components/layout/Page';
import { Panel } from '../../components/layout/Panel';
import { QueryState } from '../../components/feedback/QueryState';
import { Stack } from '../../components/layout/Stack';
import { CopyableCodes } from '../../components/money/CopyableCodes';
import { useBalanceFigure } from '../../hooks/home/useHiddenBalance';
import { useOverview } from '../../hooks/home/useOverview';
import { useTransaction } from '../../hooks/history/useTransaction';
import { Slot } from '../../navigation/feature';
import type { ScreenProps } from '../../navigation/routes';
import { saveAsPdf, shareAsImage } from '../../platform/documents';
import { SharedReceipt } from './SharedReceipt';
import { receiptHtml, receiptName } from './receipt-html';

const nextFrame = (): Promise<unknown> => new Promise((resolve) => requestAnimationFrame(resolve));

/** What only the owner sees: the balance it left, and the other half of a refund. */
function OwnerDetails({
  transaction,
  onOpen,
}: {
  transaction: Transaction;
  onOpen: (id: string) => void;
}): ReactElement | null {
  const figure = useBalanceFigure();
  const { balanceAfterKobo } = transaction;
  const linked = linkedTransaction(transaction);
  if (balanceAfterKobo === null && !linked) return null;
  return (
    <Panel ruled>
      {balanceAfterKobo !== null && (
        <DetailRow label="Balance after" value={figure(balanceAfterKobo)} />
      )}
      {debtRows(transaction).map(({ label, amountKobo }) => (
        <DetailRow key={label} label={label} value={figure(amountKobo)} />
      ))}
      {linked && (
        <ListRow icon="rotate-ccw" title={linked.label} onPress={() => onOpen(linked.id)} />
      )}
    </Panel>
  );
}

export function Receipt({ route, navigation }: ScreenProps<'Receipt'>): ReactElement {
  const query = useTransaction(route.params.id);
  const transaction = query.data ?? route.params.preview;
  const holderName = useOverview().data?.wallet.accountName;
  const paper = useRef<View>(null);
  const [exporting, setExporting] = useState<'image' | 'PDF'>();

  async function exportAs(format: 'image' | 'PDF', shown: Transaction): Promise<void> {
    setExporting(format);
    try {
      // Two frames, so that the paper has been drawn without its buttons.
      await nextFrame().then(nextFrame);
      if (format === 'PDF') await saveAsPdf(receiptHtml(shown, holderName), receiptName(shown));
      else if (paper.current) await shareAsImage(paper.current, receiptName(shown));
    } catch {
      notify.error(`The ${format} could not be made`, 'Please try again.');
    } finally {
      setExporting(undefined);
    }
  }

  const footer = transaction && (
    <Stack row gap="md">
      <Button
        kind="secondary"
        label="Share image"
        busy={exporting === 'image'}
        onPress={() => exportAs('image', transaction)}
        style={styles.half}
      />
      <Button
        label="Save PDF"
        busy={exporting === 'PDF'}
        onPress={() => exportAs('PDF', transaction)}
        style={styles.half}
      />
    </Stack>
  );

  return (
    <Page title="Receipt" footer={footer} onRefresh={query.refetch}>
      <QueryState query={{ data: transaction, error: query.error, refetch: query.refetch }}>
        {(shown) => (
          <Stack>
            {!query.data && (query.isPaused || query.isError) && (
              <Callout
                tone="neutral"
                message="This is a saved copy. Its latest status, and any token or code, need a connection."
                action={query.isError ? { label: 'Try again', onPress: query.refetch } : undefined}
              />
            )}
            <CopyableCodes rows={giftRows(shown)} />
            <SharedReceipt
              ref={paper}
              transaction={shown}
              holderName={holderName}
              isCapturing={exporting === 'image'}
            />
            <OwnerDetails
              transaction={shown}
              onOpen={(id) => navigation.replace('Receipt', { id })}
            />
            <Slot name="ReceiptSection" props={{ transaction: shown }} />
          </Stack>
        )}
      </QueryState>
    </Page>
  );
}

const styles = StyleSheet.create({ half: { flex: 1, alignSelf: 'stretch' } });
