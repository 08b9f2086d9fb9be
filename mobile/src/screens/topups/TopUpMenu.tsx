import { useState, type ReactElement } from 'react';
import { IconButton } from '../../components/basics/IconButton';
import { ListRow } from '../../components/layout/ListRow';
import { Panel } from '../../components/layout/Panel';
import { Sheet } from '../../components/layout/Sheet';
import { useIsOnSale } from '../../hooks/home/useBusinessTerms';
import { goTo } from '../../navigation/routes';
import { RemindersRow } from './people/RemindersRow';

export function TopUpMenu(): ReactElement {
  const [open, setOpen] = useState(false);
  const sellsData = useIsOnSale('data');
  const leadTo = (screen: 'SeveralPeople' | 'TopUpSpending') => () => {
    setOpen(false);
    goTo(screen);
  };
  return (
    <>
      <IconButton icon="more-horizontal" label="More" onPress={() => setOpen(true)} />
      <Sheet visible={open} title="Airtime and data" onClose={() => setOpen(false)}>
        <Panel ruled bare>
          <ListRow
            icon="users"
            title="Several people at once"
            subtitle="Up to ten top-ups with one PIN"
            onPress={leadTo('SeveralPeople')}
          />
          <ListRow
            icon="bar-chart-2"
            title="Spending"
            subtitle="By month and by person"
            onPress={leadTo('TopUpSpending')}
          />
          {sellsData && <RemindersRow />}
        </Panel>
      </Sheet>
    </>
  );
}
