import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button } from '../../components/basics/Button';
import { Text } from '../../components/basics/Text';
import { EmptyState } from '../../components/feedback/EmptyState';
import { notify } from '../../components/feedback/notices';
import { Page } from '../../components/layout/Page';
import { usePayeeAccount } from '../../hooks/stall/useStall';
import { saveAsPdf } from '../../platform/documents';
import { useBusiness } from '../../stores/business';
import type { PayeeAccount } from '../../stores/shop';
import { AccountBoard } from './AccountBoard';
import { SIGN_TITLE, signHtml } from './sign-html';

export function PaySign(): ReactElement {
  const account = usePayeeAccount();
  const businessName = useBusiness(({ name }) => name);
  const print = useMutation({
    mutationFn: (shown: PayeeAccount) => saveAsPdf(signHtml(shown, businessName), SIGN_TITLE),
    onError: () => notify.error('The sign could not be made', 'Try again.'),
  });
  const footer = account && (
    <Button
      icon="printer"
      label="Print or save PDF"
      busy={print.isPending}
      onPress={() => print.mutate(account)}
    />
  );
  return (
    <Page title="“Pay here” sign" footer={footer}>
      {account ? (
        <>
          <AccountBoard account={account} />
          <Text colour="muted">
            It prints on one A4 page, dark on white, so it photocopies well. With no printer, send
            the PDF to a print shop.
          </Text>
        </>
      ) : (
        <EmptyState
          drawing="stall"
          title="Preparing your account number"
          message="Your sign will be ready as soon as the bank has issued it."
        />
      )}
    </Page>
  );
}
