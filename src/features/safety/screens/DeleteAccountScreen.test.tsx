import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildChefUser, buildOrder, buildPage, buildUserSummary } from '../../../testing/factories';
import { mockServer } from '../../../testing/mockServer';
import { renderScreen } from '../../../testing/renderScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';

function renderDeletion({ customer = [], chef = [] } = {}) {
  mockServer.onGet('/orders').reply(({ params }) => [200, buildPage({ customer, chef }[params.role])]);
  return renderScreen(DeleteAccountScreen, { user: buildChefUser() });
}

async function answerConfirmation(answer: string) {
  await screen.findByText('You have no open orders.');
  await userEvent.press(screen.getByRole('button', { name: 'Delete my account' }));
  await userEvent.press(await screen.findByRole('button', { name: answer }));
}

describe('DeleteAccountScreen', () => {
  it('lists the open orders of both roles', async () => {
    const ownOrder = buildOrder({ id: 'order-2', chef: buildUserSummary({ id: 'chef-2', displayName: 'Linh' }) });

    renderDeletion({ customer: [ownOrder], chef: [buildOrder()] });

    expect(await screen.findByText('From Linh')).toBeOnTheScreen();
    expect(screen.getByText('For Sam')).toBeOnTheScreen();
  });

  it('does not count a handed-over order, which still completes', async () => {
    renderDeletion({ chef: [buildOrder(), buildOrder({ id: 'order-2', status: 'handed_over' })] });

    expect(await screen.findByText('1 open order will be cancelled')).toBeOnTheScreen();
  });

  it('ends the session after the deletion', async () => {
    mockServer.onDelete('/me').reply(204);
    const { store } = renderDeletion();

    await answerConfirmation('Delete for good');

    await waitFor(() => expect(store.getState().session).toMatchObject({ token: null, endReason: 'account_deleted' }));
  });

  it('deletes nothing when the user keeps the account', async () => {
    renderDeletion();

    await answerConfirmation('Keep my account');

    expect(mockServer.history.delete).toEqual([]);
  });

  it('stays signed in when the deletion fails', async () => {
    mockServer.onDelete('/me').networkError();
    const { store } = renderDeletion();

    await answerConfirmation('Delete for good');

    await screen.findByText(/^We can't reach Porchplate/);
    expect(store.getState().session.token).toBe('token');
  });

  it('disables deletion while the open orders are unknown', async () => {
    mockServer.onGet('/orders').networkError();

    renderScreen(DeleteAccountScreen);

    await screen.findByText("We couldn't check your open orders.");
    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });
});
