import type { BaseServices } from '../baseServices';

export function createHistoryService(_services: BaseServices) {
  return {};
}
