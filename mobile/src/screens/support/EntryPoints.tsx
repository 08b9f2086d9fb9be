import type { Transaction } from '@money-transfer/core/money/api/transactions';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/basics/IconButton';
import { ListRow } from '../../components/layout/ListRow';
import { Panel } from '../../components/layout/Panel';
import { goTo } from '../../navigation/routes';

export function SupportButton(): ReactElement {
  return <IconButton icon="message-circle" label="Support" onPress={() => goTo('Support')} />;
}

export function SupportRow(): ReactElement {
  return <ListRow icon="message-circle" title="Support" onPress={() => goTo('Support')} />;
}

export function GetHelpRow({ transaction }: { transaction: Transaction }): ReactElement {
  return (
    <Panel ruled>
      <ListRow
        icon="message-circle"
        title="Get help"
        subtitle="Ask support about this transaction"
        onPress={() => goTo('NewTicket', { about: transaction })}
      />
    </Panel>
  );
}
