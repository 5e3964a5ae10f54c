import { fireEvent, screen } from '@testing-library/react-native';
import { buildPage } from '../testing/factories';
import { renderScreen } from '../testing/renderScreen';
import { PagedList } from './PagedList';
import { Text } from './Text';

function renderList(queryFields) {
  const query = {
    currentData: { pages: [buildPage(['Pho'])] },
    refetch: jest.fn(),
    fetchNextPage: jest.fn(),
    ...queryFields,
  };
  renderScreen(() => (
    <PagedList query={query} getKey={name => name} renderItem={({ item }) => <Text>{item}</Text>} empty={<></>} />
  ));
  return query;
}

describe('PagedList', () => {
  it('shows an item that is on two pages once', async () => {
    renderList({ currentData: { pages: [buildPage(['Pho', 'Satay']), buildPage(['Pho'])] } });

    expect(await screen.findAllByText('Pho')).toHaveLength(1);
  });

  it('does not repeat a failed page request by itself', async () => {
    const query = renderList({ hasNextPage: true, error: { code: 'network_error' } });

    fireEvent(await screen.findByText('Pho'), 'endReached');

    expect(query.fetchNextPage).not.toHaveBeenCalled();
  });
});
