import type { PushMessage } from '@sunberth/core/api/notifications';
import type { Advert, RadioFailure } from '@sunberth/core/link/radio';
import type { SystemSettings } from '../../src/services/platform';
import type { PhoneConditions } from './phoneConditions';

export const PHONE_SOCKET_PATH = '/world/phone';
export const API_PATH = '/api';

export type PipeName = 'frames' | 'bulk';
export type SettingsPage = Parameters<SystemSettings['open']>[0];

/** The phone numbers each scan, connection and request, and what comes back carries that `id`. */
export type ToWorld =
  | { type: 'scan'; id: number }
  | { type: 'connect'; id: number; radioId: string }
  /** Ends a scan, an attempt to connect, or a connection. */
  | { type: 'end'; id: number }
  | { type: 'write'; id: number; link: number; pipe: PipeName; bytes: number[] }
  | { type: 'readRssi'; id: number; link: number }
  | { type: 'openedSettings'; page: SettingsPage }
  | { type: 'keptAwake'; awake: boolean };

export type RadioEvent = { id: number } & (
  | { type: 'advert'; advert: Advert }
  | { type: 'connected'; packetBytes: number; hasBulk: boolean }
  | { type: 'bytes'; pipe: PipeName; bytes: number[] }
  | { type: 'closed' }
  | { type: 'done'; value?: number }
  | { type: 'failed'; failure: RadioFailure }
);

export type ToPhone =
  | { type: 'welcome'; fakePush: boolean }
  | { type: 'push'; message: PushMessage }
  | { type: 'conditions'; conditions: PhoneConditions }
  | { type: 'radio'; event: RadioEvent };
