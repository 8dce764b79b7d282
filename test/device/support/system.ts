export function keychain() {
  const values = new Map();
  return {
    values,
    get: async (key) => values.get(key) ?? null,
    set: async (key, value) => void values.set(key, value),
    remove: async (key) => void values.delete(key),
  };
}

/** Keeps a list and not a map, so that a reminder scheduled twice shows twice. */
export function notificationCentre() {
  const centre = {
    status: 'undetermined',
    answer: 'granted',
    timesAsked: 0,
    scheduled: [],
    permission: async () => centre.status,
    async askPermission() {
      centre.timesAsked += 1;
      return (centre.status = centre.answer);
    },
    openSettings: async () => undefined,
    nameChannel: async () => undefined,
    scheduledIds: async () => centre.scheduled.map(({ id }) => id),
    schedule: async (reminder) => void centre.scheduled.push(reminder),
    cancel: async (id) => void (centre.scheduled = centre.scheduled.filter((reminder) => reminder.id !== id)),
    clear: async () => void (centre.scheduled = []),
    onOpen: () => () => undefined,
  };
  return centre;
}

/** One run of the app. Once it has been killed, no call into the device does anything or ever returns. */
export class Run {
  alive = true;
  /** The app is killed at this many calls from now. */
  callsLeft = Infinity;
  cleanUps = [];
  ended = new Promise((resolve) => this.cleanUps.push(resolve));

  kill() {
    this.alive = false;
    this.cleanUps.splice(0).forEach((cleanUp) => cleanUp());
  }

  guard(port) {
    const never = () => new Promise(() => undefined);
    const call = (name, values) => {
      if (this.callsLeft-- <= 0) this.kill();
      return this.alive ? port[name](...values).finally(() => this.alive || never()) : never();
    };
    const methods = Object.keys(port).filter((name) => typeof port[name] === 'function');
    return Object.fromEntries(methods.map((name) => [name, (...values) => call(name, values)]));
  }
}
