import { AsyncLocalStorage } from 'node:async_hooks';
import { onTestFinished, vi } from 'vitest';

const RealDate = Date;
const clocks = new AsyncLocalStorage();

/**
 * Gives `work`, and all that it starts, a clock of its own: `read` turns the true time into the time it shows.
 * Vitest's fake date would move the server's clock too, and date-fns takes no UTC date for one of its instances.
 */
export function withClock(read, work) {
  if (Date === RealDate) {
    const now = () => clocks.getStore()?.(RealDate.now()) ?? RealDate.now();
    const construct = (_, values, kind) => Reflect.construct(RealDate, values.length ? values : [now()], kind);
    vi.stubGlobal('Date', new Proxy(RealDate, { construct, get: (_, key) => (key === 'now' ? now : RealDate[key]) }));
    onTestFinished(vi.unstubAllGlobals);
  }
  return clocks.run(read, work);
}
