import type { ReactElement } from 'react';
import { BalanceLine } from '../../components/BalanceLine';
import { Button } from '../../components/Button';
import { useOnline } from '../../hooks/useOnline';

interface PayFooterProps {
  ready: boolean;
  onContinue: () => unknown;
}

export function PayFooter({ ready, onContinue }: PayFooterProps): ReactElement {
  const online = useOnline();
  return (
    <>
      <BalanceLine />
      <Button label="Continue" disabled={!online || !ready} onPress={onContinue} />
    </>
  );
}
