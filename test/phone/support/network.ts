import axios from 'axios';

/** Carries the app's requests to an in-memory server, over a signal that a test can take away. */
export class Network {
  online = true;
  /** How many of the coming writes reach the server and then lose their answer. */
  answersToLose = 0;
  /** Each request that has reached the server, as "METHOD /path". */
  arrived = [];
  watchers = new Set();
  underWay = new Set();

  constructor(server) {
    this.server = server;
    axios.defaults.adapter = (request) =>
      new Promise((resolve, reject) => {
        const cut = () => reject(new Error('Network Error'));
        if (!this.online) return cut();
        this.underWay.add(cut);
        request.signal.addEventListener('abort', cut);
        this.carry(request)
          .then(resolve, reject)
          .finally(() => this.underWay.delete(cut));
      });
  }

  async carry({ method: verb, url, params, data, headers }) {
    const method = verb.toUpperCase();
    this.arrived.push(`${method} ${url}`);
    const { status, body } = await this.server.send(
      method,
      axios.getUri({ url, params }),
      data && JSON.parse(data),
      headers.toJSON(),
    );
    if (method !== 'GET' && this.answersToLose > 0) {
      this.answersToLose -= 1;
      throw new Error('Network Error');
    }
    return { status, data: body, headers: {} };
  }

  setOnline(online) {
    this.online = online;
    if (!online) this.underWay.forEach((cut) => cut());
    this.watchers.forEach((watcher) => watcher({ unmetered: online }));
  }

  watch(watcher) {
    this.watchers.add(watcher);
    watcher({ unmetered: this.online });
    return () => this.watchers.delete(watcher);
  }
}
