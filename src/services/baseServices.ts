import { createBluetoothService } from './bluetooth/bluetoothService';
import { createCloudClient } from './cloud/cloudClient';
import { createCloudDevices } from './devices/cloudDevices';
import { createDevicesService } from './devices/devicesService';
import { createLanguageService } from './language/languageService';
import type { Platform } from './platform';
import { createPreferencesService } from './preferences/preferencesService';
import { createStorageService } from './storage/storageService';
import { createTelemetryService } from './telemetry/telemetryService';

export type BaseServices = Awaited<ReturnType<typeof createBaseServices>>;

/** What every feature builds on: storage, both paths to a device, and the devices' latest samples. */
export async function createBaseServices(platform: Platform) {
  const storage = createStorageService(platform.storage);
  const bluetooth = createBluetoothService(platform);
  const [preferences, devices, cloud] = await Promise.all([
    createPreferencesService(storage),
    createDevicesService(storage, bluetooth),
    createCloudClient(platform),
  ]);
  const telemetry = await createTelemetryService({ platform, storage, cloud, devices });
  return {
    platform,
    storage,
    preferences,
    language: createLanguageService(platform, preferences),
    bluetooth,
    cloud,
    devices,
    telemetry,
    cloudDevices: createCloudDevices({ platform, cloud, devices, telemetry }),
  };
}
