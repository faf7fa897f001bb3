import type { Episode } from '@sunberth/core/alarms/episode';
import type { Capability, DeviceType } from '@sunberth/core/device';
import type { Bucket } from '@sunberth/core/energy/bucket';
import type { Setting } from '@sunberth/core/profiles/settings';
import type { WifiNetwork, WifiStatus } from '@sunberth/core/protocol/wifi';
import type { Values } from '@sunberth/core/values';

export interface OwnDescription {
  type: DeviceType;
  model: string;
  serial: string;
  capabilities: Capability[];
  channelNames: string[];
}

/** What a unit of our protocol serves. Whoever drives the unit changes it at will. */
export interface OwnState {
  firmwareVersion: string;
  values: Values;
  switches: boolean[];
  faults: number[];
  settings: Setting[];
  /** Oldest first, as is the alarm log. */
  log: Bucket[];
  alarmLog: Episode[];
  networks: WifiNetwork[];
  wifi: WifiStatus;
  /** The time that a phone last sent. */
  clockSetTo?: number;
}

export interface OwnEvents {
  /** A phone's command was carried out. */
  switch: (index: number, on: boolean) => void;
  /** `state.wifi` changed. */
  wifi: () => void;
  restart: () => void;
}
