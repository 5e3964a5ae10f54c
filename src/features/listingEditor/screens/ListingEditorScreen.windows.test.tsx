import { fireEvent, screen } from '@testing-library/react-native';
import { buildListing, buildWindow } from '../../../testing/factories';
import {
  DEFAULT_TIMES,
  fillField,
  publishListing,
  renderEditor,
  renderFilledEditor,
  renderStoredListing,
  STORED_TIMES,
} from '../../../testing/listingEditor';
import { buildErrorBody, listRequestBodies, mockServer } from '../../../testing/mockServer';
import { pressButton } from '../../../testing/pressButton';

async function repeatFirstWindowOnce() {
  await pressButton(/10 portions/);
  await pressButton('More');
  await pressButton('Done');
}

describe('pickup times', () => {
  it('lets a window cross midnight', async () => {
    renderEditor();
    await pressButton(/10 portions/);
    await pressButton(/Until/);

    fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date('2027-01-15T00:30:00-08:00'));

    expect(await screen.findByText('12:30 AM, next day')).toBeOnTheScreen();
  });

  it('copies the windows of another dish', async () => {
    await renderFilledEditor({ listings: [buildListing()] });
    await pressButton(/Copy times from another dish/);

    await pressButton(/Lasagne/);

    expect((await publishListing()).windows).toMatchObject([STORED_TIMES, DEFAULT_TIMES]);
  });

  it('repeats a window weekly once the dish is saved', async () => {
    await renderFilledEditor();
    await repeatFirstWindowOnce();

    await publishListing();

    expect(listRequestBodies('post', '/listings/listing-1/windows/window-1/repeat')).toEqual([{ weekCount: 1 }]);
  });

  it('creates no second dish when a failed repeat is retried', async () => {
    mockServer.onPost(/repeat$/).networkErrorOnce();
    await renderFilledEditor();
    await repeatFirstWindowOnce();
    await pressButton('Publish');
    await screen.findByText(/The dish is saved, but its weekly repeats aren't/);

    await publishListing();

    expect(listRequestBodies('post', '/listings')).toHaveLength(1);
  });

  it('refuses fewer portions than were ordered', async () => {
    renderStoredListing();
    await pressButton(/5 of 10 ordered/);
    await fillField('Portions', '4');

    await pressButton('Done');

    expect(await screen.findByText('Enter 5 or more.')).toBeOnTheScreen();
  });

  it('restores a removed window that has received an order', async () => {
    mockServer.onPatch('/listings/listing-1').replyOnce(409, buildErrorBody('has_open_orders'));
    renderStoredListing({ windows: [buildWindow({ remainingPortions: 10 })] });
    await pressButton(/10 portions/);
    await pressButton('Remove this time');

    await pressButton('Save');

    expect(await screen.findByText('Today, 5:30–7:00 PM')).toBeOnTheScreen();
  });

  it("shows the server's refusal at the window", async () => {
    mockServer
      .onPatch('/listings/listing-1')
      .replyOnce(409, buildErrorBody('portions_below_taken', 'windows.0.portions'));
    renderStoredListing();

    await pressButton('Save');

    expect(
      await screen.findByRole('alert', { name: 'More portions than that have already been ordered.' }),
    ).toBeOnTheScreen();
  });
});
