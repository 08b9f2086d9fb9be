import { Children, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { SPACE } from '../../theme/metrics';
import { useRoom } from '../../theme/useRoom';

interface GridProps extends Omit<ViewProps, 'style'> {
  columns: number;
  /** In place of `columns` when text is large. */
  crampedColumns?: number;
  gap?: keyof typeof SPACE;
}

/** Equal columns that wrap. */
export function Grid({
  columns,
  crampedColumns = columns,
  gap = 'md',
  children,
  ...rest
}: GridProps): ReactElement {
  const { cramped } = useRoom();
  const padding = SPACE[gap] / 2;
  // Rounded down, so that a row of thirds never adds up to more than the whole.
  const width = `${Math.floor(10_000 / (cramped ? crampedColumns : columns)) / 100}%` as const;
  return (
    <View style={{ flexDirection: 'row', flexWrap: 'wrap', margin: -padding }} {...rest}>
      {Children.map(children, (child) => child && <View style={{ width, padding }}>{child}</View>)}
    </View>
  );
}
