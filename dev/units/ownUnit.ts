import { SECOND, type Cancel, type Clock } from '@sunberth/core/clock';
import { capabilitySchema, type DeviceType } from '@sunberth/core/device';
import { trueValue, type SettingKey } from '@sunberth/core/profiles/settings';
import { createMessageReader, isFirmwarePacket, toPackets } from '@sunberth/core/protocol/messages';
import { OWN_ADDRESS, SETTING_VALUES, SWITCH_COMMANDS } from '@sunberth/core/protocol/registers';
import type { WifiOutcome, WifiStatus } from '@sunberth/core/protocol/wifi';
import { createNanoEvents, type Emitter } from 'nanoevents';
import { createBootloader } from './bootloader';
import { answerFrame, EXCEPTIONS } from './modbusServer';
import { createMessageServer } from './ownMessages';
import { wordsFrom } from './ownRegisters';
import { defaultSettings } from './ownSettings';
import type { OwnDescription, OwnEvents, OwnState } from './ownState';
import type { BulkHandler, BulkPort, SimulatedUnit } from './simulatedUnit';

const RESTART_MS = 2 * SECOND;
const JOIN_MS = 1.5 * SECOND;

const CHANNEL_NAMES: Partial<Record<DeviceType, string[]>> = {
  cu2: ['Lights', 'Water pump'],
  cu4: ['Lights', 'Water pump', 'Fridge', 'Roof fan'],
};

export interface OwnUnitOptions extends Partial<OwnDescription> {
  clock: Clock;
  type: DeviceType;
  model: string;
  serial: string;
  firmwareVersion?: string;
  /** By default any password opens any network in `state.networks`. */
  joinWifi?: (ssid: string, password: string) => WifiOutcome;
}

/** A unit that speaks our protocol. It only serves its state; physics come from outside. */
export interface OwnUnit extends SimulatedUnit, OwnDescription {
  state: OwnState;
  events: Emitter<OwnEvents>;
  bootloader: ReturnType<typeof createBootloader>;
  /** In true units. */
  setting(key: SettingKey): number | undefined;
  /** Drops the link, and is back after a moment. */
  restart(version?: string): void;
}

export function createOwnUnit(options: OwnUnitOptions): OwnUnit {
  const { clock, type, model, serial, channelNames = CHANNEL_NAMES[type] ?? [] } = options;
  const capabilities =
    options.capabilities ??
    capabilitySchema.options.filter((name) => name !== 'switches' || channelNames.length > 0);
  const description = { type, model, serial, capabilities, channelNames };
  const events = createNanoEvents<OwnEvents>();
  const state: OwnState = {
    firmwareVersion: options.firmwareVersion ?? '1.4.2',
    values: {},
    switches: channelNames.map(() => false),
    faults: [],
    settings: capabilities.includes('params_write') ? defaultSettings(type) : [],
    log: [],
    alarmLog: [],
    networks: [],
    wifi: { state: 'unset', ssid: '' },
  };
  let connection: BulkPort | undefined;
  let restarting = false;
  let cancelJoin: Cancel | undefined;

  function restart(version = state.firmwareVersion): void {
    state.firmwareVersion = version;
    restarting = true;
    clock.after(RESTART_MS, () => (restarting = false));
    connection?.drop();
    events.emit('restart');
  }

  function setWifi(status: WifiStatus): void {
    state.wifi = status;
    events.emit('wifi');
  }

  function join(ssid: string, password: string): void {
    cancelJoin?.();
    setWifi({ state: 'joining', ssid });
    cancelJoin = clock.after(JOIN_MS, () => {
      const inRange = state.networks.some((network) => network.ssid === ssid);
      setWifi({
        state: options.joinWifi?.(ssid, password) ?? (inRange ? 'online' : 'noSuchNetwork'),
        ssid,
      });
    });
  }

  function write(register: number, value: number): number | undefined {
    const channel = register - SWITCH_COMMANDS;
    if (channelNames[channel] !== undefined) {
      if (value > 1) return EXCEPTIONS.badValue;
      state.switches[channel] = value === 1;
      events.emit('switch', channel, value === 1);
      return undefined;
    }
    const setting = state.settings[register - SETTING_VALUES];
    if (!setting) return EXCEPTIONS.badAddress;
    if (!setting.writable) return EXCEPTIONS.readOnly;
    if (value < setting.min || value > setting.max || value % setting.step !== 0)
      return EXCEPTIONS.badValue;
    setting.raw = value;
    return undefined;
  }

  const bank = {
    replyAddress: (asked: number) => (asked === OWN_ADDRESS ? asked : undefined),
    read: (register: number, count: number) =>
      wordsFrom(register, description, state).slice(0, count),
    write,
  };
  const bootloader = createBootloader({ model, clock, restart });

  const bulk: BulkHandler = (port) => {
    connection = port;
    const receiveFirmware = bootloader.connect(port);
    const readMessage = createMessageReader();
    const serve = createMessageServer({ clock, state, join });
    return (packet) => {
      if (isFirmwarePacket(packet)) return receiveFirmware(packet);
      const message = readMessage(packet);
      if (!message) return;
      for (const piece of toPackets({ ...message, body: serve(message) }, port.packetBytes))
        port.send(piece);
    };
  };

  return {
    ...description,
    state,
    events,
    bulk,
    bootloader,
    restart,
    isRestarting: () => restarting,
    answer: (frame) => answerFrame(bank, frame),
    setting(key) {
      const setting = state.settings.find((each) => each.key === key);
      return setting && trueValue(setting, setting.raw, 12);
    },
  };
}
