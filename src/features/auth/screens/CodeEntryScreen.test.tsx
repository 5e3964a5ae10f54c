import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildChefUser } from '../../../testing/factories';
import { buildErrorBody, listRequestBodies, mockServer } from '../../../testing/mockServer';
import { renderScreen } from '../../../testing/renderScreen';
import { CodeEntryScreen } from './CodeEntryScreen';

function renderCodeEntry() {
  return renderScreen(CodeEntryScreen, { params: { email: 'sam@example.com' } });
}

function pasteCode(code: string) {
  return userEvent.paste(screen.getByLabelText('6-digit code'), code);
}

describe('CodeEntryScreen', () => {
  it('submits a code that is pasted with a space', async () => {
    mockServer.onPost('/auth/verify').reply(200, { token: 'new-token', user: null });
    renderCodeEntry();

    await pasteCode('123 456');

    expect(listRequestBodies('post', '/auth/verify')).toEqual([
      { email: 'sam@example.com', code: '123456', language: 'en' },
    ]);
  });

  it('starts a chef in chef mode', async () => {
    mockServer.onPost('/auth/verify').reply(200, { token: 'new-token', user: buildChefUser() });
    const { store } = renderCodeEntry();

    await pasteCode('123456');

    await waitFor(() => expect(store.getState().preferences.mode).toBe('chef'));
  });

  it('says that a refused code is invalid or expired', async () => {
    mockServer.onPost('/auth/verify').reply(401, buildErrorBody('invalid_code'));
    renderCodeEntry();

    await pasteCode('123456');

    expect(await screen.findByText('Invalid or expired code')).toBeOnTheScreen();
  });

  it('replaces a refused code with the one that is pasted after it', async () => {
    mockServer.onPost('/auth/verify').reply(401, buildErrorBody('invalid_code'));
    renderCodeEntry();
    await pasteCode('123456');
    await screen.findByText('Invalid or expired code');

    await pasteCode('123456654321');

    await screen.findByText('Invalid or expired code');
    expect(listRequestBodies('post', '/auth/verify')).toMatchObject([{ code: '123456' }, { code: '654321' }]);
  });

  it('delays a new code by 30 seconds', () => {
    renderCodeEntry();

    expect(screen.getByRole('button', { name: 'New code in 30 s' })).toBeDisabled();
  });
});
