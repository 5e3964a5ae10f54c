import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildChefUser, buildUser } from '../../../testing/factories';
import { createFakePermissions } from '../../../testing/fakeServices';
import { buildErrorBody, listRequestBodies, mockServer } from '../../../testing/mockServer';
import { pressButton } from '../../../testing/pressButton';
import { renderScreen } from '../../../testing/renderScreen';
import { EditProfileScreen } from './EditProfileScreen';
import { ProfileSetupScreen } from './ProfileSetupScreen';

describe('ProfileSetupScreen', () => {
  it.each([
    ['', 'Please fill this in.'],
    ['S', 'Use at least 2 characters.'],
    ['S'.repeat(41), 'Use at most 40 characters.'],
  ])('refuses the display name "%s"', async (displayName, expectedMessage) => {
    renderScreen(ProfileSetupScreen);
    await userEvent.paste(screen.getByLabelText('Display name'), displayName);

    await pressButton('Continue');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('saves a chef with their payment methods', async () => {
    mockServer.onPut('/me').reply(200, buildChefUser());
    renderScreen(ProfileSetupScreen);
    await userEvent.paste(screen.getByLabelText('Display name'), ' Priya ');
    fireEvent(screen.getByLabelText('I cook'), 'valueChange', true);
    await userEvent.press(screen.getByRole('checkbox', { name: 'Cash' }));

    await pressButton('Continue');

    await waitFor(() =>
      expect(listRequestBodies('put', '/me')).toEqual([
        { displayName: 'Priya', isChef: true, bio: '', paymentMethods: ['cash'], photoId: null },
      ]),
    );
  });
});

describe('EditProfileScreen', () => {
  it('uploads a picked photo once when the save is retried', async () => {
    mockServer.onPost('/photos').reply(201, { id: 'photo-1', url: '/photos/photo-1' });
    mockServer.onPut('/me').networkErrorOnce().onPut('/me').reply(200, buildUser());
    renderScreen(EditProfileScreen);
    await pressButton('Add a photo');
    await pressButton('Choose from library');
    await pressButton('Save');
    await screen.findByText(/can't reach Porchplate/);

    await pressButton('Save');

    await screen.findByText('Profile saved');
    expect(mockServer.history.post).toHaveLength(1);
  });

  it('explains a denied camera', async () => {
    renderScreen(EditProfileScreen, { services: { permissions: createFakePermissions({ camera: 'blocked' }) } });
    await pressButton('Add a photo');

    await pressButton('Take a photo');

    expect(await screen.findByText(/Camera access is off/)).toBeOnTheScreen();
  });

  it('says why a chef with open orders cannot stop cooking', async () => {
    mockServer.onPut('/me').reply(409, buildErrorBody('has_open_orders'));
    renderScreen(EditProfileScreen, { user: buildChefUser() });
    fireEvent(screen.getByLabelText('I cook'), 'valueChange', false);

    await pressButton('Save');

    expect(await screen.findByText(/You still have open orders/)).toBeOnTheScreen();
  });

  it('asks before discarding edits', async () => {
    renderScreen(EditProfileScreen);
    await userEvent.paste(screen.getByLabelText('Display name'), 'Samira');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('disables saving offline', () => {
    renderScreen(EditProfileScreen, { isOnline: false });

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});
