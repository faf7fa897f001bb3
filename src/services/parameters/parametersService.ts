import type { BaseServices } from '../baseServices';

export function createParametersService(_services: BaseServices) {
  return {};
}
