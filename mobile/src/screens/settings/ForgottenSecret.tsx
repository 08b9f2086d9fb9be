import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { Recovery } from '../auth/Recovery';

export function ForgottenSecret({
  route,
  navigation,
}: ScreenProps<'ForgottenSecret'>): ReactElement {
  return (
    <Recovery suggested={route.params?.name ?? 'transactionPin'} onClose={navigation.goBack} />
  );
}
