import { buildPage } from '../testing/factories';
import { listPageItems } from './pages';

describe('listPageItems', () => {
  it('lists an item that is on two pages once, at its first index', () => {
    const pages = [buildPage([{ id: 'a' }, { id: 'b' }]), buildPage([{ id: 'c' }, { id: 'a' }])];

    expect(listPageItems({ pages }).map(item => item.id)).toEqual(['a', 'b', 'c']);
  });
});
