import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { queryClient } from '../../services/client/cache';
import { FirstFrameContext } from './FirstFrame';
import { Page } from './Page';
import { QueryState } from '../feedback/QueryState';
import { Text } from '../basics/Text';

const queryKey = ['greeting'];

/** Like most screens, it reads a little of its query and leaves the data to the page's body. */
function Greeting() {
  const query = useQuery({ queryKey, queryFn: async () => 'Hello, Ada' });
  return (
    <Page header={null} onRefresh={query.refetch}>
      <QueryState query={query}>{(greeting) => <Text>{greeting}</Text>}</QueryState>
    </Page>
  );
}

jest.useFakeTimers();

test("a reply that comes before a page's body is shown by that body", async () => {
  // One element for both frames, since a navigator does not draw the screen itself again.
  const greeting = <Greeting />;
  const frame = (isFirstFrame) => (
    <QueryClientProvider client={queryClient}>
      <FirstFrameContext value={isFirstFrame}>{greeting}</FirstFrameContext>
    </QueryClientProvider>
  );
  render(frame(true));
  await act(() => jest.advanceTimersByTimeAsync(100));
  expect(queryClient.getQueryData(queryKey)).toBe('Hello, Ada');
  expect(screen.queryByText('Hello, Ada')).toBeNull();

  screen.rerender(frame(false));
  expect(screen.getByText('Hello, Ada')).toBeOnTheScreen();
});
