import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

const LOOPBACK = ['localhost', '127.0.0.1'];

function readServerUrl(): string {
  const given = String(process.env.SERVER_URL ?? '').trim();
  const url = URL.canParse(given) ? new URL(given) : undefined;
  if (
    url?.protocol === 'https:' ||
    (url?.protocol === 'http:' && LOOPBACK.includes(url.hostname))
  ) {
    return url.origin + url.pathname.replace(/\/+$/, '');
  }
  throw new Error(
    `SERVER_URL ${given ? `is "${given}"` : 'is not set'}. A phone build needs the https address ` +
      'of your Sunberth server in it. See docs/phone-builds.md.',
  );
}

/** Completes app.json with what depends on the build. */
export default ({ config }: { config: ExpoConfig }): ExpoConfig =>
  withEntitlementsPlist(
    { ...config, extra: { ...config.extra, serverUrl: readServerUrl() } },
    (ios) => {
      // expo-notifications asks for Apple's push service, but ours are all local notifications.
      delete ios.modResults['aps-environment'];
      return ios;
    },
  );
