import { act, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '@/tests/support/formActions';
import { renderComponent } from '@/tests/support/renderComponent';

import { ListRow } from './ListRow';
import { ListScreen } from './ListScreen';

const NETWORK_ERROR = { code: 'common.network' };
const ROWS = [
  { id: 'Brakes', month: 'January' },
  { id: 'Clutch', month: 'January' },
  { id: 'Gearbox', month: 'December' },
];

function buildList(queryFields) {
  return (
    <ListScreen
      title="Sessions"
      query={{ data: undefined, error: null, updatedAt: 0, refetch: jest.fn(), ...queryFields }}
      errorTitle="We couldn’t load your sessions"
      empty={{ icon: 'calendar', title: 'No sessions yet', message: 'Check again later.' }}
      getKey={(row) => row.id}
      getSectionTitle={(row) => row.month}
      renderRow={(row) => <ListRow title={row.id} />}
    />
  );
}

function renderList(queryFields) {
  return renderComponent(buildList(queryFields));
}

it('shows a skeleton and no empty state while loading', async () => {
  await renderList({});
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  expect(screen.queryByText('No sessions yet')).toBeNull();
});

it('shows the empty state for zero rows', async () => {
  await renderList({ data: [] });
  expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
});

it('refetches when Retry is pressed after a failed load', async () => {
  const refetch = jest.fn().mockResolvedValue(undefined);
  await renderList({ error: NETWORK_ERROR, refetch });
  await pressButton('Retry');
  expect(refetch).toHaveBeenCalledTimes(1);
});

it('shows a generic message in place of an SDK error', async () => {
  await renderList({ error: Object.assign(new Error('INTERNAL'), { code: 'functions/internal' }) });
  expect(screen.getByText('Something went wrong. Please try again.')).toBeOnTheScreen();
});

it('shows cached rows with their update time while offline', async () => {
  await renderList({
    data: ROWS,
    error: NETWORK_ERROR,
    updatedAt: Date.parse('2027-01-08T08:30:00Z'),
  });
  expect(screen.getByText('Offline. Last updated 8 Jan, 10:30.')).toBeOnTheScreen();
  expect(screen.getByText('Brakes')).toBeOnTheScreen();
});

it('shows one heading for consecutive rows of a section', async () => {
  await renderList({ data: ROWS });
  expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual([
    'Sessions',
    'January',
    'December',
  ]);
});

it('fetches the next page when the last row is visible', async () => {
  const fetchNextPage = jest.fn();
  await renderList({ data: ROWS, hasNextPage: true, isFetchingNextPage: false, fetchNextPage });
  await waitFor(() => expect(fetchNextPage).toHaveBeenCalled());
});

it('ignores the layout event of a row that a filter has removed', async () => {
  await renderList({ data: ROWS });
  let cell = screen.getByText('Gearbox');
  while (!cell.props.onLayout) cell = cell.parent;
  const { onLayout } = cell.props;
  await screen.rerender(buildList({ data: ROWS.slice(0, 1) }));
  await act(() => onLayout({ nativeEvent: { layout: { width: 300, height: 52 } } }));
  expect(screen.getByText('Brakes')).toBeOnTheScreen();
});
