import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildChefUser, buildOrder } from '../../../testing/factories';
import { buildErrorBody, listRequestBodies, mockServer } from '../../../testing/mockServer';
import { renderScreen } from '../../../testing/renderScreen';
import { ReportScreen } from './ReportScreen';

const TARGET_ID = '6f1c2a34-5b6d-4e7f-8a9b-0c1d2e3f4a5b';

function renderReport(targetType: string, options = {}) {
  mockServer.onGet(`/orders/${TARGET_ID}`).reply(200, buildOrder());
  return renderScreen(ReportScreen, { params: { targetType, targetId: TARGET_ID }, ...options });
}

function sendReport() {
  return userEvent.press(screen.getByRole('button', { name: 'Send report' }));
}

describe('ReportScreen', () => {
  it('sends the category and the details', async () => {
    mockServer.onPost('/reports').reply(201, {});
    renderReport('order');
    await userEvent.press(screen.getByRole('radio', { name: /I didn't get this/ }));
    await userEvent.paste(screen.getByLabelText('What happened?'), 'Nobody came.');

    await sendReport();

    await screen.findByText('Report sent');
    expect(listRequestBodies('post', '/reports')).toEqual([
      { targetType: 'order', targetId: TARGET_ID, category: 'not_received', details: 'Nobody came.' },
    ]);
  });

  it.each([
    ['listing', 1],
    ['message', 0],
  ])('offers food safety for a %s %i times', (targetType, expectedCount) => {
    renderReport(targetType);

    expect(screen.queryAllByText('Food safety')).toHaveLength(expectedCount);
  });

  it("offers a chef no category about the chef's own food", async () => {
    renderReport('order', { user: buildChefUser() });

    await waitFor(() => expect(screen.queryByText('Food safety')).toBeNull());
  });

  it('points to emergency help for food safety', async () => {
    renderReport('listing');

    await userEvent.press(screen.getByRole('radio', { name: /Food safety/ }));

    expect(screen.getByText(/call a doctor or your emergency number/)).toBeOnTheScreen();
  });

  it('asks for a category', async () => {
    renderReport('user');

    await sendReport();

    expect(await screen.findByText('Choose what went wrong.')).toBeOnTheScreen();
  });

  it('keeps the details after a failure', async () => {
    mockServer.onPost('/reports').reply(429, buildErrorBody('rate_limited'));
    renderReport('user');
    await userEvent.press(screen.getByRole('radio', { name: /Something else/ }));
    await userEvent.paste(screen.getByLabelText('What happened?'), 'A long story');

    await sendReport();

    await screen.findByText(/^Too many attempts/);
    expect(screen.getByLabelText('What happened?')).toHaveDisplayValue('A long story');
  });

  it('disables sending while offline', () => {
    renderReport('user', { isOnline: false });

    expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
  });
});
