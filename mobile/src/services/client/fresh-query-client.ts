import {
  QueryClient,
  type InvalidateOptions,
  type InvalidateQueryFilters,
  type Query,
  type QueryKey,
} from '@tanstack/react-query';

/**
 * TanStack restarts a fetch that news has overtaken only if its query is on screen and has data.
 * Any other would end as fresh, with what the server said before the news. This asks again then.
 */
export class FreshQueryClient extends QueryClient {
  private readonly overtaken = new WeakSet<Query>();

  override invalidateQueries<Key extends QueryKey = QueryKey>(
    filters?: InvalidateQueryFilters<Key>,
    options?: InvalidateOptions,
  ): Promise<void> {
    if (options?.cancelRefetch !== false) {
      for (const query of this.getQueryCache().findAll({ ...filters, fetchStatus: 'fetching' })) {
        if (query.state.data === undefined || !query.isActive()) void this.askAgainAfter(query);
      }
    }
    return super.invalidateQueries(filters, options);
  }

  // Cancelling instead would keep a slow line's screen empty for as long as news kept coming.
  private async askAgainAfter(query: Query): Promise<void> {
    if (this.overtaken.has(query)) return;
    this.overtaken.add(query);
    const [outcome] = await Promise.allSettled([query.promise]);
    this.overtaken.delete(query);
    if (outcome.status === 'fulfilled') {
      await super.invalidateQueries({ queryKey: query.queryKey, exact: true });
    }
  }
}
