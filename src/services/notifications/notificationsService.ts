import type { BaseServices } from '../baseServices';

export function createNotificationsService(_services: BaseServices) {
  return {};
}
