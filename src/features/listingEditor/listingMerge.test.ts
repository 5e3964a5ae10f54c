import { buildListing, buildWindow, NOW } from '../../testing/factories';
import { mergeWindows, pickEditedFields } from './listingMerge';
import { toWindowDraft } from './windowDraft';

const buildFriday = (fields = {}) => buildWindow({ id: 'friday', portions: 10, ...fields });
const buildSaturday = () =>
  buildWindow({ id: 'saturday', startsAt: '2027-01-16T17:30:00-08:00', endsAt: '2027-01-16T19:00:00-08:00' });

function mergeIntoFriday(drafts, currentWindows) {
  return mergeWindows(drafts, { baseWindows: [buildFriday()], currentWindows, now: NOW });
}

describe('mergeWindows', () => {
  it('keeps a window that was added elsewhere', () => {
    const windows = mergeIntoFriday([toWindowDraft(buildFriday())], [buildFriday(), buildSaturday()]);

    expect(windows).toMatchObject([{ id: 'friday' }, { id: 'saturday' }]);
  });

  it('leaves out a window that the chef removed', () => {
    expect(mergeIntoFriday([], [buildFriday()])).toEqual([]);
  });

  it('keeps an edit from elsewhere to a window that the chef left alone', () => {
    const windows = mergeIntoFriday([toWindowDraft(buildFriday())], [buildFriday({ portions: 20 })]);

    expect(windows).toMatchObject([{ portions: 20 }]);
  });

  it("prefers the chef's edit to one from elsewhere", () => {
    const windows = mergeIntoFriday([toWindowDraft(buildFriday({ portions: 15 }))], [buildFriday({ portions: 20 })]);

    expect(windows).toMatchObject([{ portions: 15 }]);
  });

  it('leaves out an unedited window that was deleted elsewhere', () => {
    expect(mergeIntoFriday([toWindowDraft(buildFriday())], [])).toEqual([]);
  });

  it('creates an edited window again when it was deleted elsewhere', () => {
    const windows = mergeIntoFriday([toWindowDraft(buildFriday({ portions: 15 }))], []);

    expect(windows).toMatchObject([{ id: undefined, portions: 15 }]);
  });

  it('gives a new draft the ID of the stored window with its times', () => {
    const windows = mergeIntoFriday([{ ...toWindowDraft(buildSaturday()), id: undefined }], [buildSaturday()]);

    expect(windows).toMatchObject([{ id: 'saturday' }]);
  });
});

describe('pickEditedFields', () => {
  it('leaves out the fields that equal the base', () => {
    const base = buildListing({ name: 'Lasagne', allergens: ['milk'] });

    expect(pickEditedFields({ name: 'Risotto', allergens: ['milk'] }, base)).toEqual({ name: 'Risotto' });
  });

  it('keeps the currency with an edited price', () => {
    const base = buildListing({ priceMinor: 1250, currency: 'USD' });

    expect(pickEditedFields({ priceMinor: 900, currency: 'USD' }, base)).toEqual({ priceMinor: 900, currency: 'USD' });
  });
});
