import type { BaseServices } from '../baseServices';

export function createFirmwareService(_services: BaseServices) {
  return {};
}
