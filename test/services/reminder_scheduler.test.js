import {
  emitBackgroundEvent,
  emitForegroundEvent,
  notifeeModule,
  setNotificationSettings,
} from '../support/notifee_module';

import {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import {Platform} from 'react-native';

import {createReminderScheduler} from '../../src/services/reminder_scheduler';
import {storage} from '../../src/services/storage';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () =>
    require('../fakes/fake_storage').createFakeStorage(),
}));

const FIRE_AT = Date.UTC(2100, 0, 1);
const CONTENT = {title: 'Reminder', body: 'Dentist', channelName: '메모 알림'};
const NOTIFICATION = {data: {noteId: 'note-1', fireAt: '4102444800000'}};

async function scheduleTrigger(content = CONTENT) {
  const id = await createReminderScheduler().schedule(
    'note-1',
    FIRE_AT,
    content,
  );
  const [notification, trigger] =
    notifeeModule.createTriggerNotification.mock.lastCall;
  return {id, notification, trigger};
}

/** Resolves to an array that collects the note id of every tap. */
async function collectTaps(scheduler = createReminderScheduler()) {
  const noteIds = [];
  scheduler.addTapListener(noteId => noteIds.push(noteId));
  await new Promise(setImmediate);
  return noteIds;
}

beforeEach(() => storage.values.clear());

describe('triggers', () => {
  it('fire at fireAt', async () => {
    const {trigger} = await scheduleTrigger();

    expect(trigger.timestamp).toBe(4102444800000);
  });

  it('use the note id, so that a new one replaces the old', async () => {
    const {id} = await scheduleTrigger();

    expect(id).toBe('note-1');
  });

  it('carry the data that a tap needs', async () => {
    const {notification} = await scheduleTrigger();

    expect(notification).toMatchObject(NOTIFICATION);
  });

  it('show markup characters as typed', async () => {
    const {notification} = await scheduleTrigger({...CONTENT, body: 'R&D <b>'});

    expect(notification.body).toBe(
      Platform.select({ios: 'R&D <b>', android: 'R&amp;D &lt;b>'}),
    );
  });

  it('are listed by id', async () => {
    notifeeModule.getTriggerNotificationIds = async () => ['note-1'];

    expect(await createReminderScheduler().getScheduledIds()).toEqual([
      'note-1',
    ]);
  });

  it('are cancelled without removing a shown notification', async () => {
    const triggerOnlyType = 2;
    const [method, ...expectedArguments] = Platform.select({
      ios: ['cancelTriggerNotification', 'note-1'],
      android: [
        'cancelAllNotificationsWithIds',
        ['note-1'],
        triggerOnlyType,
        null,
      ],
    });

    await createReminderScheduler().cancel('note-1');

    expect(notifeeModule[method]).toHaveBeenCalledWith(...expectedArguments);
  });
});

describe('permission', () => {
  it.each([
    ['AUTHORIZED', 'granted'],
    ['PROVISIONAL', 'granted'],
    ['DENIED', 'denied'],
  ])('reads %s as %s', async (status, expected) => {
    setNotificationSettings({authorizationStatus: AuthorizationStatus[status]});

    expect(await createReminderScheduler().permission()).toBe(expected);
  });

  it.each([
    ['permission', 1],
    ['getPermissions', 0],
  ])('%s() prompts %d times', async (method, promptCount) => {
    await createReminderScheduler()[method]();

    expect(notifeeModule.requestPermission).toHaveBeenCalledTimes(promptCount);
  });
});

describe.each([
  ['foreground', emitForegroundEvent],
  ['background', emitBackgroundEvent],
])('in the %s', (_, emitEvent) => {
  it('reports a tap', async () => {
    const noteIds = await collectTaps();

    emitEvent(EventType.PRESS, NOTIFICATION);

    expect(noteIds).toEqual(['note-1']);
  });

  it('holds a tap until there is a listener', async () => {
    const scheduler = createReminderScheduler();

    emitEvent(EventType.PRESS, NOTIFICATION);

    expect(await collectTaps(scheduler)).toEqual(['note-1']);
  });

  it('ignores a dismissal', async () => {
    const noteIds = await collectTaps();

    emitEvent(EventType.DISMISSED, NOTIFICATION);

    expect(noteIds).toEqual([]);
  });

  it('reports a delivery', () => {
    const listener = jest.fn();
    createReminderScheduler().addDeliveryListener(listener);

    emitEvent(EventType.DELIVERED, NOTIFICATION);

    expect(listener).toHaveBeenCalledWith({noteId: 'note-1', fireAt: FIRE_AT});
  });
});

if (Platform.OS === 'android') {
  describe('on Android', () => {
    const getLaunch = async () => ({notification: NOTIFICATION});

    it.each([
      ['ENABLED', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
      ['DISABLED', 'SET_AND_ALLOW_WHILE_IDLE'],
    ])('with exact alarms %s uses %s', async (setting, alarmType) => {
      setNotificationSettings({alarm: AndroidNotificationSetting[setting]});

      const {trigger} = await scheduleTrigger();

      expect(trigger.alarmManager.type).toBe(AlarmType[alarmType]);
    });

    it('opens the exact alarm setting', async () => {
      await createReminderScheduler().openAlarmSettings();

      expect(notifeeModule.openAlarmPermissionSettings).toHaveBeenCalled();
    });

    it('names the channel in the app language', async () => {
      const {notification} = await scheduleTrigger();

      expect(notifeeModule.createChannel.mock.lastCall).toMatchObject([
        {id: notification.android.channelId, name: '메모 알림'},
      ]);
    });

    it('treats a blocked channel as denied', async () => {
      notifeeModule.isChannelBlocked = async () => true;

      expect(await createReminderScheduler().permission()).toBe('denied');
    });

    it('launches the app on a tap', async () => {
      const {notification} = await scheduleTrigger();

      expect(notification.android.pressAction.launchActivity).toBe('default');
    });

    it('reports the notification that launched the app', async () => {
      notifeeModule.getInitialNotification = getLaunch;

      expect(await collectTaps()).toEqual(['note-1']);
    });

    it('reports a launch once when it also arrives as an event', async () => {
      notifeeModule.getInitialNotification = getLaunch;
      const scheduler = createReminderScheduler();

      emitBackgroundEvent(EventType.PRESS, NOTIFICATION);

      expect(await collectTaps(scheduler)).toEqual(['note-1']);
    });

    it('ignores a launch that a later process repeats', async () => {
      notifeeModule.getInitialNotification = getLaunch;
      await collectTaps();

      expect(await collectTaps()).toEqual([]);
    });
  });
}
