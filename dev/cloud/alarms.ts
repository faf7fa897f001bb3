import { listAlarms } from '@sunberth/core/api/alarms';
import type { Memory } from './memory';

export function mountAlarms({ serve }: Memory) {
  serve(listAlarms, () => []);
  return {};
}
