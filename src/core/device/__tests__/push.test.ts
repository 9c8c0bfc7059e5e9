const DENIED = 0;
const AUTHORIZED = 1;
const DISMISSED = 0;
const PRESS = 1;

const SIGNED = { id: 'n1', documentId: 'lease', text: 'Lease was signed' };
const SHOWN = { notification: { id: 'n1', data: { documentId: 'lease' } } };

/** A new run of the app, on a phone whose owner will give this answer. */
function launch({ os = 'ios', state = 'active', answer = AUTHORIZED } = {}) {
  let authorizationStatus = DENIED;
  const notifee = {
    getNotificationSettings: async () => ({ authorizationStatus }),
    requestPermission: jest.fn(async () => (authorizationStatus = answer)),
    createChannel: async ({ id }) => id,
    displayNotification: jest.fn(),
    getInitialNotification: jest.fn(),
    onForegroundEvent: jest.fn(),
    onBackgroundEvent: jest.fn(),
  };
  jest.resetModules();
  jest.doMock('@notifee/react-native', () => ({
    __esModule: true,
    default: notifee,
    AndroidImportance: { HIGH: 4 },
    AndroidStyle: { BIGTEXT: 1 },
    AuthorizationStatus: { AUTHORIZED },
    EventType: { PRESS },
  }));
  const { AppState, Platform } = jest.requireActual('react-native');
  AppState.currentState = state;
  Platform.OS = os;

  const gateway = jest.requireActual('../push');
  const opened = [];
  gateway.watchPresses();
  gateway.push.onPress(documentId => opened.push(documentId));
  const emit = (where, type) =>
    notifee[where].mock.lastCall[0]({ type, detail: SHOWN });
  return { ...gateway, notifee, opened, emit };
}

describe('showing a notification', () => {
  it('shows the first one too, once the user allows it', async () => {
    const { push, notifee } = launch();

    await push.display(SIGNED);

    expect(notifee.displayNotification.mock.calls).toMatchObject([
      [{ body: 'Lease was signed', data: { documentId: 'lease' } }],
    ]);
  });

  it('does not ask again after a no', async () => {
    const { push, notifee } = launch({ answer: DENIED });

    await push.display(SIGNED);
    await push.display(SIGNED);

    expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('does not ask while the app is in the background', async () => {
    const { push, notifee } = launch({ state: 'background' });

    await push.display(SIGNED);

    expect(notifee.requestPermission).not.toHaveBeenCalled();
  });

  it.each([
    ['android', 'Q&amp;A &lt;b&gt; was signed'],
    ['ios', 'Q&A <b> was signed'],
  ])('keeps a title as text on %s', async (os, body) => {
    const { push, notifee } = launch({ os });

    await push.display({ ...SIGNED, text: 'Q&A <b> was signed' });

    expect(notifee.displayNotification.mock.lastCall[0].body).toBe(body);
  });
});

describe('a tap on a notification', () => {
  it.each(['onForegroundEvent', 'onBackgroundEvent'])(
    'opens its document from %s',
    where => {
      const { emit, opened } = launch();

      emit(where, PRESS);

      expect(opened).toEqual(['lease']);
    },
  );

  it('opens its document if it launched the app', async () => {
    const { notifee, readLaunchPress, opened } = launch();
    notifee.getInitialNotification.mockResolvedValue(SHOWN);

    await readLaunchPress();

    expect(opened).toEqual(['lease']);
  });

  it('counts once though it is reported twice', async () => {
    const { notifee, readLaunchPress, emit, opened } = launch();
    notifee.getInitialNotification.mockResolvedValue(SHOWN);

    emit('onBackgroundEvent', PRESS);
    await readLaunchPress();

    expect(opened).toEqual(['lease']);
  });

  it('is not a swipe that dismisses it', () => {
    const { emit, opened } = launch();

    emit('onForegroundEvent', DISMISSED);

    expect(opened).toEqual([]);
  });
});
