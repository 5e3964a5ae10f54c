import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { buildPage, buildUserSummary, NOW } from '../../../testing/factories';
import { buildErrorBody, listRequestBodies, mockServer } from '../../../testing/mockServer';
import { buildReportDetail, buildVerificationRequest } from '../../../testing/moderationFactories';
import { pressButton } from '../../../testing/pressButton';
import { renderScreen } from '../../../testing/renderScreen';
import { ModerationScreen } from './ModerationScreen';

const VERIFICATION_PATH = '/moderation/verifications/point-1';

/** itemsByList holds the items of each list under /moderation/. The other lists are empty. */
async function renderTab(name: RegExp, itemsByList = {}) {
  mockServer.onGet().reply(({ url }) => [200, buildPage(itemsByList[url.replace('/moderation/', '')] ?? [])]);
  const rendered = renderScreen(ModerationScreen);
  await userEvent.press(screen.getByRole('radio', { name }));
  return rendered;
}

function renderVerification() {
  return renderTab(/Spots/, { verifications: [buildVerificationRequest()] });
}

describe('ModerationScreen', () => {
  it.each([
    [/Reports/, 'No open reports'],
    [/Spots/, 'No spots to check'],
    [/Badges/, 'No proposals'],
    [/Log/, 'No decisions yet'],
  ])('shows an empty %s tab', async (name, expectedTitle) => {
    await renderTab(name);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it('counts the waiting cases of another tab', async () => {
    await renderTab(/Log/, { reports: [buildReportDetail()] });

    expect(await screen.findByRole('radio', { name: 'Reports · 1' })).toBeOnTheScreen();
  });

  it('opens a report', async () => {
    const { getCurrentRoute } = await renderTab(/Reports/, { reports: [buildReportDetail()] });

    await userEvent.press(await screen.findByText('An order with Priya'));

    expect(getCurrentRoute()).toMatchObject({ name: 'ReportReview', params: { reportId: 'report-1' } });
  });

  it('approves the coordinates that it shows', async () => {
    mockServer.onPost(`${VERIFICATION_PATH}/approve`).reply(200, {});
    await renderVerification();

    await pressButton('Approve');

    await screen.findByText("Verified Priya's spot");
    expect(listRequestBodies('post', `${VERIFICATION_PATH}/approve`)).toEqual([{ lat: 44.009, lng: -120 }]);
  });

  it('explains an approval that came after the pin moved', async () => {
    mockServer.onPost(`${VERIFICATION_PATH}/approve`).reply(409, buildErrorBody('coordinates_changed'));
    await renderVerification();

    await pressButton('Approve');

    expect(await screen.findByText('The chef moved the pin while you were reviewing it.')).toBeOnTheScreen();
  });

  it('rejects with a suggested reason', async () => {
    mockServer.onPost(`${VERIFICATION_PATH}/reject`).reply(200, {});
    await renderVerification();
    await pressButton('Reject');
    await pressButton('The photo is too dark or blurry.');

    await pressButton('Reject with this reason');

    await screen.findByText("Rejected Priya's spot");
    expect(listRequestBodies('post', `${VERIFICATION_PATH}/reject`)).toEqual([
      { reason: 'The photo is too dark or blurry.' },
    ]);
  });

  it('asks for the reason of a rejection', async () => {
    await renderVerification();
    await pressButton('Reject');

    await pressButton('Reject with this reason');

    expect(await screen.findByText('Please fill this in.')).toBeOnTheScreen();
  });

  it('grants a proposed badge', async () => {
    mockServer.onPut('/moderation/users/chef-1/badges/top_rated').reply(200, {});
    await renderTab(/Badges/, { 'badge-proposals': [{ chef: buildUserSummary(), raterCount: 10 }] });
    await pressButton('Award Top rated');

    await pressButton('Give badge');

    expect(await screen.findByText('Gave Priya “Top rated”')).toBeOnTheScreen();
  });

  it('withdraws the badge of a user found by search', async () => {
    mockServer.onDelete('/moderation/users/chef-1/badges/verified_id').reply(200, {});
    await renderTab(/Badges/, { users: [buildUserSummary({ badges: ['verified_id'] })] });
    await userEvent.paste(screen.getByLabelText('Find by name or e-mail'), 'pri');
    fireEvent(await screen.findByRole('switch', { name: 'ID checked' }), 'valueChange', false);

    await pressButton('Withdraw badge');

    expect(await screen.findByText('Withdrew “ID checked” from Priya')).toBeOnTheScreen();
  });

  it('words a decision about a deleted account', async () => {
    const subject = buildUserSummary({ displayName: null });
    const decision = {
      id: '1',
      action: 'suspend_user',
      moderator: buildUserSummary(),
      subject,
      reason: null,
      createdAt: NOW,
    };

    await renderTab(/Log/, { decisions: [decision] });

    expect(await screen.findByText('Suspended Former member')).toBeOnTheScreen();
  });
});
