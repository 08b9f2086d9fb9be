import type { ReactElement } from 'react';
import { ActionTile } from '../../components/basics/ActionTile';
import { Grid } from '../../components/layout/Grid';
import type { IconName } from '../../components/basics/Icon';
import { TYPE_ICONS } from '../../components/money/TransactionRow';
import { useFeatures, type TileName } from '../../navigation/feature';

const TILES: [TileName, IconName][] = [
  ['Send', TYPE_ICONS.transfer],
  ['Airtime', TYPE_ICONS.airtime],
  ['Data', TYPE_ICONS.data],
  ['TV', TYPE_ICONS.cable],
  ['Electricity', TYPE_ICONS.electricity],
  ['Swap', TYPE_ICONS.swap],
  ['Gift cards', TYPE_ICONS.giftcard],
  ['Cards', TYPE_ICONS.card_fund],
];

export function Tiles(): ReactElement {
  const features = useFeatures();
  return (
    <Grid columns={4} crampedColumns={3} gap="sm">
      {TILES.map(([name, icon]) => {
        const open = features.map(({ tiles }) => tiles?.[name]).find(Boolean);
        return open && <ActionTile key={name} icon={icon} label={name} onPress={open} />;
      })}
    </Grid>
  );
}
