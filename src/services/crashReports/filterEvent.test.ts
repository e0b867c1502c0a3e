import { expect, test } from 'vitest';
import { filterEvent } from './filterEvent';

const SECRET = 'rice for the wedding';
const appFrame = {
  filename: 'app:///index.android.bundle',
  function: 'saveEntry',
  lineno: 1,
  colno: 52_310,
};

const filteredEvent = filterEvent({
  message: SECRET,
  user: { id: 'user-1', username: SECRET },
  request: { data: SECRET },
  extra: { state: SECRET },
  tags: { note: SECRET },
  breadcrumbs: [{ message: SECRET }],
  contexts: { device: { model: 'Galaxy A15', name: SECRET }, state: { note: SECRET } },
  fieldOfLaterSdk: SECRET,
  exception: {
    values: [
      {
        type: 'DrizzleQueryError',
        value: `Failed query, params: ${SECRET}`,
        mechanism: { type: 'generic', data: { note: SECRET } },
        stacktrace: { frames: [{ filename: SECRET }, { ...appFrame, vars: { note: SECRET } }] },
      },
    ],
  },
});

test('removes user data from every part of an event', () => {
  expect(JSON.stringify(filteredEvent)).not.toContain(SECRET);
});

test('keeps the user id, the phone model, the error type and its stack', () => {
  expect(filteredEvent).toMatchObject({
    user: { id: 'user-1' },
    contexts: { device: { model: 'Galaxy A15' } },
    exception: { values: [{ type: 'DrizzleQueryError', stacktrace: { frames: [appFrame] } }] },
  });
});
