import type { BaseServices } from '../baseServices';

export function createAlarmsService(_services: BaseServices) {
  return {};
}
