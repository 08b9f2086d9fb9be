import type { ReactElement } from 'react';
import { BalanceLine } from '../../components/money/BalanceLine';
import { Button } from '../../components/basics/Button';
import { useOnline } from '../../hooks/common/useOnline';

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
