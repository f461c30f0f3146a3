import { useInfiniteQuery } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';

import { ListRow, PagedList, Screen, Text } from '../../components';
import { ApiError } from '../../services/apiError';
import { pressButton } from '../support/actions';
import { renderScreen } from '../support/renderScreen';

const SERVER_ERROR = new ApiError({ code: 'internal', message: 'failed by the test' }, 500);
const FIRST_PAGE = { items: [{ id: 'Ada' }], nextCursor: 'second' };
const LAST_PAGE = { items: [{ id: 'Grace' }] };

function renderList(fetchPage) {
  return renderScreen(function ListScreen() {
    const query = useInfiniteQuery({
      queryKey: ['people'],
      queryFn: () => fetchPage(),
      initialPageParam: null,
      getNextPageParam: (page) => page.nextCursor,
    });
    return (
      <Screen isScrollable={false}>
        <PagedList
          testID="list"
          query={query}
          renderItem={(item) => <ListRow title={item.id} />}
          empty={<Text>Nobody</Text>}
        />
      </Screen>
    );
  });
}

async function scrollToEnd() {
  await screen.findByText('Ada');
  fireEvent(screen.getByTestId('list'), 'endReached');
}

test('the skeleton, not the empty state, shows until the first page arrives', async () => {
  await renderList(() => new Promise(() => {}));

  expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  expect(screen.queryByText('Nobody')).not.toBeOnTheScreen();
});

test('a page without items shows the empty state', async () => {
  await renderList(async () => ({ items: [] }));

  expect(await screen.findByText('Nobody')).toBeOnTheScreen();
});

test('a failed first page can be retried', async () => {
  await renderList(jest.fn().mockRejectedValueOnce(SERVER_ERROR).mockResolvedValue(LAST_PAGE));

  await pressButton('Try again');

  expect(await screen.findByText('Grace')).toBeOnTheScreen();
});

test('the end of the list loads the next page', async () => {
  await renderList(jest.fn().mockResolvedValueOnce(FIRST_PAGE).mockResolvedValue(LAST_PAGE));

  await scrollToEnd();

  expect(await screen.findByText('Grace')).toBeOnTheScreen();
});

test('a failed next page keeps the rows and can be retried', async () => {
  await renderList(
    jest
      .fn()
      .mockResolvedValueOnce(FIRST_PAGE)
      .mockRejectedValueOnce(SERVER_ERROR)
      .mockResolvedValue(LAST_PAGE),
  );
  await scrollToEnd();

  await pressButton(/Try again/);

  expect(await screen.findByText('Grace')).toBeOnTheScreen();
  expect(screen.getByText('Ada')).toBeOnTheScreen();
});

test('cached rows stay, under a notice, while offline', async () => {
  const phone = await renderList(async () => LAST_PAGE);
  await screen.findByText('Grace');

  phone.connectivity.setOnline(false);

  expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
  expect(screen.getByText('Grace')).toBeOnTheScreen();
});
