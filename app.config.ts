import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds the server's address to app.json. An app built without one could never sign in, so the build stops. */
export default function withServer({ config }: ConfigContext): Partial<ExpoConfig> {
  const serverUrl = process.env.SAOEK_SERVER_URL?.trim().replace(/\/+$/, '');
  if (!serverUrl?.startsWith('https://')) {
    throw new Error('Set SAOEK_SERVER_URL to the server’s address, such as https://saoek.example.com');
  }
  return { ...config, extra: { ...config.extra, serverUrl } };
}
