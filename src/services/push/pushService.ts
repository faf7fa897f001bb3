import type { Severity } from '@sunberth/core/alarms/episode';
import type { PushMessage } from '@sunberth/core/api/notifications';
import type { Cancel } from '@sunberth/core/clock';
import type { Language } from '@sunberth/core/languages';
import type { CloudClient } from '../cloud/cloudClient';

/** When `blocked`, only the system's settings can grant it. */
export type PushPermission = 'granted' | 'askable' | 'blocked';

/** What a tapped notification was about. The id is the cloud's. */
export type PushTarget = Pick<PushMessage, 'deviceId'>;

interface PermissionGate {
  permission(): Promise<PushPermission>;
  /** Opens the system's dialog where it can still be shown. */
  requestPermission(): Promise<PushPermission>;
}

export interface PushService extends PermissionGate {
  /** Starts or hastens delivery to this phone, until it signs out, and resolves with its token. */
  register(): Promise<string>;
  /** Shows what is waiting, once. The background task calls it. */
  collect(): Promise<void>;
  onMessage(listener: (message: PushMessage) => void): Cancel;
  /** The tap that started the app goes to the first listener, however late that comes. */
  onOpen(listener: (target: PushTarget) => void): Cancel;
}

export interface PushContext {
  cloud: CloudClient;
  language: () => Language;
}

export type PushFactory = (context: PushContext) => PushService;

export interface TrayNotification extends PushTarget {
  /** Showing one id twice leaves one notification. */
  id: string;
  severity: Severity;
  title: string;
  body: string;
}

/** The system's notifications. */
export interface NotificationTray extends PermissionGate {
  /** Makes or renames the channel of each severity. Android asks for no permission before. */
  nameChannels(nameOf: (severity: Severity) => string): Promise<void>;
  show(notification: TrayNotification): Promise<void>;
  clear(): Promise<void>;
  /** The tap that started the app goes to the first listener. */
  onTap(listener: (target: PushTarget) => void): Cancel;
}

export interface BackgroundSchedule {
  /** Whether the system should wake the closed app now and then to collect. */
  setWanted(wanted: boolean): Promise<void>;
}
