import { formatMoment } from '@money-transfer/core/common/wat-format';
import type { ReactElement } from 'react';
import { useOnline } from '../../hooks/common/useOnline';
import { Text, type TextProps } from '../basics/Text';

interface CachedNoteProps extends Pick<TextProps, 'colour' | 'align' | 'style'> {
  query: { dataUpdatedAt: number; isError: boolean };
}

/** Says how old a query's data is, whenever it could not be refreshed. */
export function CachedNote({ query, ...look }: CachedNoteProps): ReactElement | null {
  const online = useOnline();
  if (query.dataUpdatedAt === 0 || (online && !query.isError)) return null;
  return (
    <Text variant="caption" colour="muted" {...look}>
      As of {formatMoment(query.dataUpdatedAt)}
    </Text>
  );
}
