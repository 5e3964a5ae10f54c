import { screen, userEvent } from '@testing-library/react-native';
import { buildOrder } from '../../../testing/factories';
import { buildErrorBody, listRequestBodies, mockServer } from '../../../testing/mockServer';
import { renderScreen } from '../../../testing/renderScreen';
import { RateOrderScreen } from './RateOrderScreen';

const RATING_PATH = '/orders/order-1/rating';

function renderRating(orderFields = {}) {
  mockServer.onGet('/orders/order-1').reply(200, buildOrder({ status: 'completed', ...orderFields }));
  return renderScreen(RateOrderScreen, { params: { orderId: 'order-1' } });
}

async function chooseStars(name: string) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

async function sendRating() {
  await userEvent.press(await screen.findByRole('button', { name: 'Send rating' }));
}

describe('RateOrderScreen', () => {
  it('sends the stars and the comment', async () => {
    mockServer.onPost(RATING_PATH).reply(201, { stars: 4 });
    renderRating();
    await chooseStars('4 stars');
    await userEvent.paste(screen.getByLabelText('Comment'), ' Still warm. ');

    await sendRating();

    await screen.findByText('Thanks for rating');
    expect(listRequestBodies('post', RATING_PATH)).toEqual([{ stars: 4, comment: 'Still warm.' }]);
  });

  it('asks for the stars', async () => {
    renderRating();

    await sendRating();

    expect(await screen.findByText('Choose 1 to 5 stars.')).toBeOnTheScreen();
  });

  it('keeps the comment after a failure', async () => {
    mockServer.onPost(RATING_PATH).reply(500, buildErrorBody('internal_error'));
    renderRating();
    await chooseStars('5 stars');
    await userEvent.paste(screen.getByLabelText('Comment'), 'Lovely');

    await sendRating();

    await screen.findByText(/^Something went wrong/);
    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Lovely');
  });

  it('leads from a low rating to a report', async () => {
    const { getCurrentRoute } = renderRating();
    await chooseStars('1 star');

    await userEvent.press(screen.getByRole('button', { name: 'Report a problem' }));

    expect(getCurrentRoute()).toMatchObject({ name: 'Report', params: { targetType: 'order', targetId: 'order-1' } });
  });

  it('shows the stars of an order that is already rated', async () => {
    renderRating({ ratingStars: 3 });

    expect(await screen.findByRole('img', { name: '3 stars' })).toBeOnTheScreen();
  });
});
