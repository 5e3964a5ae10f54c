import { screen, userEvent } from '@testing-library/react-native';
import { NOW } from '../../../testing/factories';
import { buildErrorBody, listRequestBodies, mockServer } from '../../../testing/mockServer';
import { buildReportDetail } from '../../../testing/moderationFactories';
import { pressButton } from '../../../testing/pressButton';
import { renderScreen } from '../../../testing/renderScreen';
import { ReportReviewScreen } from './ReportReviewScreen';

const REPORT_PATH = '/moderation/reports/report-1';
const RESOLVE_PATH = `${REPORT_PATH}/resolve`;

function renderReview(body = buildReportDetail(), status = 200) {
  mockServer.onGet(REPORT_PATH).reply(status, body);
  return renderScreen(ReportReviewScreen, { params: { reportId: 'report-1' } });
}

async function chooseResolution(name: RegExp) {
  await pressButton('Decide');
  await userEvent.press(await screen.findByRole('radio', { name }));
}

describe('ReportReviewScreen', () => {
  it('shows the handoff photo of a reported order', async () => {
    renderReview();

    expect(await screen.findByRole('img', { name: 'Handoff photo' })).toBeOnTheScreen();
  });

  it('marks the reported message in the chat', async () => {
    const messages = [{ id: 'message-1', senderId: 'chef-1', body: 'Go away', createdAt: NOW }];

    renderReview(buildReportDetail({ targetType: 'message', targetId: 'message-1', messages }));

    expect(await screen.findByText('Reported message')).toBeOnTheScreen();
  });

  it('offers only the resolutions of the report', async () => {
    renderReview();

    await pressButton('Decide');

    expect(await screen.findAllByRole('radio')).toHaveLength(2);
  });

  it('sends a suspension with its note', async () => {
    mockServer.onPost(RESOLVE_PATH).reply(204);
    renderReview();
    await chooseResolution(/Suspend Priya/);
    await userEvent.paste(screen.getByLabelText('Note for the log'), 'Third report');

    await pressButton('Suspend Priya');

    await screen.findByText('Suspended Priya');
    expect(listRequestBodies('post', RESOLVE_PATH)).toEqual([{ resolution: 'suspend_user', reason: 'Third report' }]);
  });

  it('returns to the queue after a decision', async () => {
    mockServer.onPost(RESOLVE_PATH).reply(204);
    const { getCurrentRoute } = renderReview();
    await chooseResolution(/Dismiss/);

    await pressButton('Dismiss the report');

    await screen.findByText('Dismissed a report about Priya');
    expect(getCurrentRoute().name).toBe('Tabs');
  });

  it('asks for a decision', async () => {
    renderReview();
    await pressButton('Decide');

    await pressButton('Confirm');

    expect(await screen.findByText('Choose a decision.')).toBeOnTheScreen();
  });

  it('says that another moderator was first', async () => {
    renderReview(buildErrorBody('already_decided'), 409);

    expect(await screen.findByText('Already decided')).toBeOnTheScreen();
  });
});
