import Constants from 'expo-constants';
import { z } from 'zod';
import type { Platform } from '../platform';

const configSchema = z.object({ version: z.string(), extra: z.object({ serverUrl: z.string() }) });

/** What app.config.ts put into this build. */
export function readBuild(): Platform['build'] {
  const { version, extra } = configSchema.parse(Constants.expoConfig);
  return { version, serverUrl: extra.serverUrl };
}
