import { buildWindow } from '../../testing/factories';
import {
  changeTimeZone,
  copyWindows,
  findWindowError,
  setWindowDay,
  setWindowEnd,
  setWindowStart,
  suggestWindow,
} from './windowDraft';

const LONDON = 'Europe/London';

/** Friday from 18:00 to 20:00 in London, two days before its clocks go forward. */
function buildDraft(fields = {}) {
  const times = { startsAt: '2027-03-26T18:00:00.000Z', endsAt: '2027-03-26T20:00:00.000Z' };
  return { ...times, portions: 8, portionsTaken: 0, repeatWeekCount: 0, ...fields };
}

describe('editing a window', () => {
  it('keeps the local times when the day moves across a clock change', () => {
    expect(setWindowDay(buildDraft(), new Date('2027-04-02T09:00Z'), LONDON)).toEqual({
      startsAt: '2027-04-02T17:00:00.000Z',
      endsAt: '2027-04-02T19:00:00.000Z',
    });
  });

  it('keeps the day and the duration when the start moves', () => {
    expect(setWindowStart(buildDraft(), new Date('2027-01-01T23:00:41Z'), LONDON)).toEqual({
      startsAt: '2027-03-26T23:00:00.000Z',
      endsAt: '2027-03-27T01:00:00.000Z',
    });
  });

  it('puts an end that is before the start on the next day', () => {
    expect(setWindowEnd(buildDraft(), new Date('2027-03-26T01:00Z'), LONDON).endsAt).toBe('2027-03-27T01:00:00.000Z');
  });

  it.each([
    [undefined, '2027-03-26T09:00:00.000Z'],
    ['window-1', '2027-03-26T18:00:00.000Z'],
  ])('starts a window with the ID %s at %s after a move to Tokyo', (id, expectedStart) => {
    expect(changeTimeZone(buildDraft({ id }), LONDON, 'Asia/Tokyo').startsAt).toBe(expectedStart);
  });
});

describe('suggestWindow', () => {
  it.each([
    ['this evening in the morning', undefined, '2027-03-26T09:00Z', '2027-03-26T18:00:00.000Z'],
    ['tomorrow evening late in the day', undefined, '2027-03-26T17:30Z', '2027-03-27T18:00:00.000Z'],
    ['the day after an upcoming window', buildDraft(), '2027-03-20T09:00Z', '2027-03-27T18:00:00.000Z'],
    ['the next same weekday after a past window', buildDraft(), '2027-04-04T09:00Z', '2027-04-09T17:00:00.000Z'],
  ])('suggests %s', (_title, previousWindow, now, expectedStart) => {
    expect(suggestWindow(previousWindow, LONDON, new Date(now)).startsAt).toBe(expectedStart);
  });
});

describe('copyWindows', () => {
  it('copies the full portions of windows that have not started, without their IDs', () => {
    const windows = [buildWindow(), buildWindow({ ...buildDraft(), remainingPortions: 1 })];

    expect(copyWindows(windows, new Date('2027-02-01T00:00Z'))).toEqual([buildDraft()]);
  });
});

describe('findWindowError', () => {
  const context = { original: buildDraft(), otherWindows: [], now: new Date('2027-03-26T12:00Z') };

  it.each([
    ['starts now', {}, { now: new Date('2027-03-26T18:04Z') }, undefined],
    ['is new and has started', {}, { now: new Date('2027-03-26T18:30Z') }, 'startInPast'],
    [
      'is stored and has started',
      {},
      { now: new Date('2027-03-26T18:30Z'), original: buildDraft({ id: 'window-1' }) },
      undefined,
    ],
    ['lasts over 8 hours', { endsAt: '2027-03-27T02:01:00.000Z' }, {}, 'duration'],
    ['equals another', {}, { otherWindows: [buildDraft()] }, 'duplicate'],
  ])('judges a window that %s', (_title, fields, contextFields, expectedError) => {
    expect(findWindowError(buildDraft(fields), { ...context, ...contextFields })).toBe(expectedError);
  });
});
