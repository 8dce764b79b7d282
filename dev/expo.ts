import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

/** Runs Expo's command line, which then neither asks for an account nor reports anywhere. */
export function expo(args: string[], cwd: string, environment: NodeJS.Dict<string> = {}): ChildProcess {
  const quiet = {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    EXPO_NO_TYPESCRIPT_SETUP: '1',
    BROWSER: 'none',
  };
  const node = ['--dns-result-order=ipv4first', require.resolve('expo/bin/cli'), ...args];
  return spawn(process.execPath, node, {
    cwd,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, ...quiet, ...environment },
  });
}

export async function finished(child: ChildProcess): Promise<void> {
  const [code] = await once(child, 'exit');
  if (code !== 0) throw new Error(`Expo ended with code ${code}`);
}
