import type { ProductLine } from '@money-transfer/core/business/products';
import { isOnSale } from '@money-transfer/core/business/terms';
import type { ReactElement } from 'react';
import { ActionTile } from '../../components/basics/ActionTile';
import { Grid } from '../../components/layout/Grid';
import { useFeatures, type TileName } from '../../navigation/feature';
import type { DrawingName } from '../../theme/drawings';
import { useBusiness } from '../../stores/business';

const TILES: [TileName, DrawingName, ProductLine][] = [
  ['Send', 'send', 'transfer'],
  ['Airtime', 'airtime', 'airtime'],
  ['Data', 'data', 'data'],
  ['TV', 'tv', 'cable'],
  ['Electricity', 'electricity', 'electricity'],
  ['Swap', 'swap', 'swap'],
  ['Gift cards', 'gift', 'giftcard'],
  ['Cards', 'cards', 'cards'],
];

export function Tiles(): ReactElement {
  const features = useFeatures();
  const business = useBusiness();
  return (
    <Grid columns={4} crampedColumns={3} gap="sm">
      {TILES.filter(([, , line]) => isOnSale(business, line)).map(([name, drawing]) => {
        const open = features.map(({ tiles }) => tiles?.[name]).find(Boolean);
        return open && <ActionTile key={name} drawing={drawing} label={name} onPress={open} />;
      })}
    </Grid>
  );
}
