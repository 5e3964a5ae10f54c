import { screen, userEvent } from '@testing-library/react-native';
import { buildErrorBody, mockServer } from '../../../testing/mockServer';
import { renderScreen } from '../../../testing/renderScreen';
import { SignInScreen } from './SignInScreen';

async function submitEmail(email: string) {
  await userEvent.paste(screen.getByLabelText('E-mail'), email);
  await userEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

describe('SignInScreen', () => {
  it('continues to code entry with the normalized address', async () => {
    mockServer.onPost('/auth/code').reply(204);
    const { getCurrentRoute } = renderScreen(SignInScreen);

    await submitEmail(' Sam@Example.com ');

    expect(getCurrentRoute()).toMatchObject({ name: 'CodeEntry', params: { email: 'sam@example.com' } });
  });

  it('explains a malformed address at the field', async () => {
    renderScreen(SignInScreen);

    await submitEmail('sam@');

    expect(await screen.findByText('Enter an e-mail address like name@example.com.')).toBeOnTheScreen();
  });

  it('asks for a retry when the server does not answer', async () => {
    mockServer.onPost('/auth/code').timeout();
    renderScreen(SignInScreen);

    await submitEmail('sam@example.com');

    expect(await screen.findByText(/Check your connection and try again/)).toBeOnTheScreen();
  });

  it('keeps the address after a refusal', async () => {
    mockServer.onPost('/auth/code').reply(429, buildErrorBody('rate_limited'));
    renderScreen(SignInScreen);

    await submitEmail('sam@example.com');

    await screen.findByText(/Too many attempts/);
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('sam@example.com');
  });

  it("opens the operator's privacy policy", async () => {
    const { services } = renderScreen(SignInScreen);

    await userEvent.press(screen.getByRole('button', { name: 'Privacy' }));

    expect(services.links.openUrl).toHaveBeenCalledWith('https://example.com/privacy');
  });
});
