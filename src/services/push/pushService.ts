import type { Cancel } from '@sunberth/core/clock';
import type { CloudClient } from '../cloud/cloudClient';

export interface PushMessage {
  id: string;
  deviceId: string;
}

export interface PushService {
  register(): Promise<string>;
  onMessage(listener: (message: PushMessage) => void): Cancel;
  onOpen(listener: (message: PushMessage) => void): Cancel;
}

export type PushFactory = (context: { cloud: CloudClient }) => PushService;
