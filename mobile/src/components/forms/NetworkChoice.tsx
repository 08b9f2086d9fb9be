import { NETWORK_NAMES, type Network } from '@money-transfer/core/top-ups/networks';
import type { ReactElement } from 'react';
import { Grid } from '../layout/Grid';
import { ProviderTile } from './ProviderTile';

interface NetworkChoiceProps {
  networks: readonly Network[];
  value: Network | undefined;
  onChange: (network: Network) => void;
}

export function NetworkChoice({ networks, value, onChange }: NetworkChoiceProps): ReactElement {
  return (
    <Grid columns={4} crampedColumns={2} role="radiogroup" aria-label="Network">
      {networks.map((network) => (
        <ProviderTile
          key={network}
          name={NETWORK_NAMES[network]}
          chosen={network === value}
          onPress={() => onChange(network)}
        />
      ))}
    </Grid>
  );
}
