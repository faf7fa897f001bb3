import { LANGUAGES } from '@sunberth/core/languages';
import { existsSync, readFileSync } from 'node:fs';
import { cp, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import plugins from 'expo/config-plugins.js';
import { z } from 'zod';
import { APP_ROOT, runExpo } from './runExpo';

const PREBUILD_INPUT = ['package.json', 'app.json', 'app.config.ts', 'src/assets'];

const entriesSchema = z.array(z.object({ $: z.record(z.string(), z.string()) })).default([]);
const manifestSchema = z.object({
  manifest: z.preprocess(
    (element) => (typeof element === 'string' ? {} : element),
    z.object({ 'uses-permission': entriesSchema, 'uses-permission-sdk-23': entriesSchema }),
  ),
});
const lockSchema = z.object({ packages: z.record(z.string(), z.unknown()) });

async function readEntries(path: string) {
  const { manifest } = manifestSchema.parse(await plugins.XML.readXMLAsync({ path }));
  return Object.values(manifest).flatMap((entries) => entries.map(({ $ }) => $));
}

/** Gradle merges these into the app's manifest. A library with both files builds the new one. */
function libraryManifests(): string[] {
  const lock = lockSchema.parse(
    JSON.parse(readFileSync(join(APP_ROOT, 'package-lock.json'), 'utf8')),
  );
  return Object.keys(lock.packages).flatMap(
    (library) =>
      ['AndroidManifestNew.xml', 'AndroidManifest.xml']
        .map((name) => join(APP_ROOT, library, 'android/src/main', name))
        .find(existsSync) ?? [],
  );
}

async function readAndroid(folder: string) {
  const appManifest = join(folder, 'android/app/src/main/AndroidManifest.xml');
  const entries = await Promise.all([...libraryManifests(), appManifest].map(readEntries));
  const merged = new Map(entries.flat().map((entry) => [entry['android:name'], entry]));
  return {
    allowBackup: !readFileSync(appManifest, 'utf8').includes('android:allowBackup="false"'),
    permissions: [...merged]
      .filter(([, entry]) => entry['tools:node'] !== 'remove')
      .map(([name, entry]) =>
        [
          name?.replace('android.permission.', ''),
          entry['android:usesPermissionFlags'],
          entry['android:maxSdkVersion'] && `up to API ${entry['android:maxSdkVersion']}`,
        ]
          .filter(Boolean)
          .join(' '),
      )
      .sort(),
  };
}

function readIos(folder: string) {
  const read = (path: string) => readFileSync(join(folder, 'ios/Sunberth', path), 'utf8');
  const info = read('Info.plist');
  const modes = /UIBackgroundModes.*?<\/array>/s.exec(info)?.[0];
  const prompts = LANGUAGES.map((language) =>
    read(`Supporting/${language}.lproj/InfoPlist.strings`),
  );
  return {
    permissions: info.match(/\w+UsageDescription/g) ?? [],
    backgroundModes: modes?.match(/(?<=<string>)[^<]+/g) ?? [],
    entitlements: read('Sunberth.entitlements').match(/(?<=<key>)[^<]+/g) ?? [],
    bluetoothPrompts: new Set(prompts.filter((text) => text.includes('NSBluetoothAlways'))).size,
  };
}

/** Generates both native projects in a temporary copy, and reads what they ask of the phone. */
export async function readPhonePermissions() {
  const folder = await mkdtemp(join(tmpdir(), 'sunberth-prebuild-'));
  try {
    for (const path of PREBUILD_INPUT) {
      await cp(join(APP_ROOT, path), join(folder, path), { recursive: true });
    }
    await symlink(join(APP_ROOT, 'node_modules'), join(folder, 'node_modules'));
    await runExpo(folder, ['prebuild', '--no-install']);
    return { android: await readAndroid(folder), ios: readIos(folder) };
  } finally {
    await rm(folder, { recursive: true });
  }
}
