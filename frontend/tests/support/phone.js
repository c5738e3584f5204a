// A pretend phone behind Expo's location, notification, task and widget modules. Tests read and set `phone`.
const phone = {
  tasks: new Map(),
  reset: () =>
    Object.assign(phone, {
      locationPermission: 'granted',
      isLocationOn: true,
      locationOptions: undefined,
      notificationPermission: 'granted',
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
});

const location = {
  getForegroundPermissionsAsync: locationAnswer,
  requestForegroundPermissionsAsync: locationAnswer,
  hasServicesEnabledAsync: async () => phone.isLocationOn,
  hasStartedLocationUpdatesAsync: async () => Boolean(phone.locationOptions),
  startLocationUpdatesAsync: async (_task, options) => {
    phone.locationOptions = options;
  },
  stopLocationUpdatesAsync: async () => {
    if (!phone.locationOptions) throw new Error('Task not found');
    phone.locationOptions = undefined;
  },
};

const notificationAnswer = async () => ({
  granted: phone.notificationPermission === 'granted',
  canAskAgain: phone.notificationPermission !== 'denied',
});

const notifications = {
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler() {},
  setNotificationChannelAsync: async (id, channel) =>
    void phone.channels.set(id, channel),
  getPermissionsAsync: notificationAnswer,
  requestPermissionsAsync: notificationAnswer,
  scheduleNotificationAsync: async ({ identifier, content, trigger }) => {
    if (trigger?.date < Date.now() + 1000) throw new Error('A date gone by');
    const list = trigger?.date ? phone.scheduled : phone.shown;
    list.set(identifier, { ...content, date: trigger?.date });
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
