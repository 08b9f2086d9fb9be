import type { CardSecrets } from '@money-transfer/core/cards/api';
import type { ReactElement } from 'react';
import { DetailRows } from '../../components/layout/DetailRows';
import { Stack } from '../../components/layout/Stack';
import { Text } from '../../components/basics/Text';

interface RevealedDetailsProps {
  secrets: CardSecrets;
  secondsLeft: number;
}

export function RevealedDetails({ secrets, secondsLeft }: RevealedDetailsProps): ReactElement {
  const { number, expiry, securityCode, nameOnCard, billingAddress } = secrets;
  return (
    <Stack gap="sm">
      <DetailRows
        rows={[
          {
            label: 'Number',
            value: number.replace(/(.{4})(?=.)/g, '$1 '),
            copy: number,
            strong: true,
          },
          { label: 'Expiry', value: expiry, copy: expiry },
          { label: 'Security code', value: securityCode, copy: securityCode },
          { label: 'Name', value: nameOnCard, copy: nameOnCard },
          { label: 'Billing address', value: billingAddress, copy: billingAddress },
        ]}
      />
      <Text variant="caption" colour="muted" align="center">
        Hides in {secondsLeft} s. We will never ask you for these.
      </Text>
    </Stack>
  );
}
