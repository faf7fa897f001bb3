import type { BaseServices } from '../baseServices';

export function createAccountService(_services: BaseServices) {
  return {};
}
