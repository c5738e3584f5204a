// A pretend phone behind Expo's location, notification, task and widget modules. Tests read and set `phone`.
const isAndroid = () => require('react-native').Platform.OS === 'android';

const phone = {
  tasks: new Map(),
  reset: () =>
    Object.assign(phone, {
      isLocked: false,
      locationPermission: 'granted',
      isLocationOn: true,
      isPrecise: true,
      /** What the user answers to the system's own dialogs and switches. */
      agrees: true,
      locationOptions: undefined,
      notificationPermission: 'granted',
      allowsExactAlarms: true,
      channels: new Map(),
      shown: new Map(),
      scheduled: new Map(),
      tapListeners: new Set(),
      lastTap: null,
      backgroundCheck: undefined,
      liveStatus: undefined,
    }),
};
phone.reset();

const locationAnswer = async () => ({
  status: phone.locationPermission,
  granted: phone.locationPermission === 'granted',
  ...(isAndroid()
    ? { android: { accuracy: phone.isPrecise ? 'fine' : 'coarse' } }
    : { ios: { accuracy: phone.isPrecise ? 'full' : 'reduced' } }),
});

const location = {
  getForegroundPermissionsAsync: locationAnswer,
  requestForegroundPermissionsAsync: locationAnswer,
  hasServicesEnabledAsync: async () => phone.isLocationOn,
  async enableNetworkProviderAsync() {
    if (!isAndroid()) return;
    if (!phone.agrees) throw new Error('Unsatisfied device settings');
    phone.isLocationOn = true;
  },
  hasStartedLocationUpdatesAsync: async () => Boolean(phone.locationOptions),
  startLocationUpdatesAsync: async (_task, options) => {
    phone.locationOptions = options;
  },
  stopLocationUpdatesAsync: async () => {
    if (!phone.locationOptions) throw new Error('Task not found');
    phone.locationOptions = undefined;
  },
};

/** `muted` is Android's: the permission stands, and the app's notifications are off. */
const notificationAnswer = async () => ({
  status: phone.notificationPermission.replace('muted', 'denied'),
  granted: ['granted', 'muted'].includes(phone.notificationPermission),
  canAskAgain: phone.notificationPermission !== 'denied',
});

const isExact = () => !isAndroid() || phone.allowsExactAlarms;

const notifications = {
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: (handler) => void (phone.handler = handler),
  setNotificationChannelAsync: async (id, channel) =>
    void phone.channels.set(id, channel),
  getPermissionsAsync: notificationAnswer,
  async requestPermissionsAsync() {
    const mayPrompt = !isAndroid() || phone.channels.size > 0;
    if (mayPrompt && phone.notificationPermission === 'undetermined') {
      phone.notificationPermission = phone.agrees ? 'granted' : 'denied';
    }
  },
  getExactAlarmPermissionsAsync: async () => ({ granted: isExact() }),
  async requestExactAlarmPermissionsAsync() {
    phone.allowsExactAlarms = phone.agrees;
  },
  scheduleNotificationAsync: async ({ identifier, content, trigger }) => {
    if (trigger?.date < Date.now() + 1000) throw new Error('A date gone by');
    const list = trigger?.date ? phone.scheduled : phone.shown;
    list.set(identifier, {
      ...content,
      date: trigger?.date,
      isExact: isExact(),
    });
    return identifier;
  },
  dismissNotificationAsync: async (id) => void phone.shown.delete(id),
  dismissAllNotificationsAsync: async () => phone.shown.clear(),
  cancelAllScheduledNotificationsAsync: async () => phone.scheduled.clear(),
  getLastNotificationResponse: () => phone.lastTap,
  clearLastNotificationResponse() {
    phone.lastTap = null;
  },
  addNotificationResponseReceivedListener(listener) {
    phone.tapListeners.add(listener);
    return { remove: () => phone.tapListeners.delete(listener) };
  },
};

const backgroundTask = {
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: async (name) => void (phone.backgroundCheck = name),
  unregisterTaskAsync: async () => void (phone.backgroundCheck = undefined),
};

const taskManager = { defineTask: (name, run) => phone.tasks.set(name, run) };

const clearLiveStatus = async () => void (phone.liveStatus = undefined);

const widgets = {
  createLiveActivity: (_name, layout) => ({
    start(props, url) {
      if (phone.liveStatus) throw new Error('A second Live Activity');
      phone.liveStatus = { layout, props, url };
    },
    getInstances: () =>
      phone.liveStatus
        ? [
            {
              update: async (props) => void (phone.liveStatus.props = props),
              end: clearLiveStatus,
            },
          ]
        : [],
  }),
  createCustomNotification: (_name, layout) => ({
    post: async (props, options) => {
      phone.liveStatus = { layout, props, ...options };
    },
    cancelAll: clearLiveStatus,
  }),
};

module.exports = {
  phone,
  modules: { location, notifications, backgroundTask, taskManager, widgets },
};
