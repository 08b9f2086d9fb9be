import type { Transaction } from '@money-transfer/core/api/transactions';
import type { ReactElement } from 'react';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { Tap } from '../../components/Tap';
import { goTo } from '../../navigation/routes';
import { RADIUS, SHADOW } from '../../theme/metrics';
import { themedStyles } from '../../theme/useTheme';

export function SupportCircle(): ReactElement {
  return (
    <Tap aria-label="Support" onPress={() => goTo('Support')} style={useStyles().circle}>
      <Icon name="message-circle" size={26} colour="onBrand" />
    </Tap>
  );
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

const useStyles = themedStyles(({ colours }) => ({
  circle: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colours.brand,
    boxShadow: SHADOW.banner,
  },
}));
