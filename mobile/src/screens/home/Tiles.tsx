import type { ReactElement } from 'react';
import { ActionTile } from '../../components/basics/ActionTile';
import { Grid } from '../../components/layout/Grid';
import { useFeatures, type TileName } from '../../navigation/feature';
import type { DrawingName } from '../../theme/drawings';

const TILES: [TileName, DrawingName][] = [
  ['Send', 'send'],
  ['Airtime', 'airtime'],
  ['Data', 'data'],
  ['TV', 'tv'],
  ['Electricity', 'electricity'],
  ['Swap', 'swap'],
  ['Gift cards', 'gift'],
  ['Cards', 'cards'],
];

export function Tiles(): ReactElement {
  const features = useFeatures();
  return (
    <Grid columns={4} crampedColumns={3} gap="sm">
      {TILES.map(([name, drawing]) => {
        const open = features.map(({ tiles }) => tiles?.[name]).find(Boolean);
        return open && <ActionTile key={name} drawing={drawing} label={name} onPress={open} />;
      })}
    </Grid>
  );
}
