import { isActive } from '@sunberth/core/alarms/episode';
import { SECOND, type Clock } from '@sunberth/core/clock';
import { CLOUD_INTERVAL_MS, type Sample } from '@sunberth/core/device';
import type { Values } from '@sunberth/core/values';
import { createApiCaller } from '../server/apiCaller';
import { createOwnUnit } from '../units/ownUnit';
import { joinWifi, NETWORKS, ROUTER } from '../wifi/router';
import { startUplink } from '../wifi/uplink';
import { createNearbyRadio } from '../world/nearbyRadio';
import { INSTALLED_FIRMWARE, type UnitModel } from './models';
import { PAST_STEP_MS, pastEpisodes, type PastMoment } from './past';
import type { Moment } from './physics';
import { READINGS, type UnitId } from './readings';
import { createLogWriter } from './unitLog';

export type RigUnit = ReturnType<typeof createRigUnit>;

/** One unit of the rig: its registers, its radio, its logs and its Wi‑Fi. */
export function createRigUnit(
  id: UnitId,
  model: UnitModel,
  clock: Clock,
  pastMoments: PastMoment[] = [],
) {
  const device = createOwnUnit({ ...model, clock, firmwareVersion: INSTALLED_FIRMWARE, joinWifi });
  const { state } = device;
  const writeLog = createLogWriter();
  let uplink: ReturnType<typeof startUplink> | undefined;
  let measured: Values = {};
  let pinned: Values = {};

  const episodes = pastEpisodes(id, pastMoments);
  const past = pastMoments.map((moment): Sample => ({
    at: moment.at,
    values: READINGS[id](moment),
    faults: episodes
      .filter(({ raisedAt, clearedAt }) => moment.at >= raisedAt && moment.at < clearedAt)
      .map(({ code }) => code),
  }));
  state.log = writeLog(past.map((sample) => ({ ...sample, intervalMs: PAST_STEP_MS })));
  state.alarmLog = episodes;
  state.networks = NETWORKS;
  state.wifi = { state: 'online', ssid: ROUTER.ssid };

  const isWifiOn = () => state.wifi.state === 'online';
  /** Resolves once the server has the report, or the unit has put it in its backlog. */
  const reportNow = async () => uplink?.reportNow();
  device.events.on('wifi', () => void reportNow());
  device.events.on('restart', () => void reportNow());

  function applySwitch(index: number, on: boolean) {
    if (index >= state.switches.length) return;
    state.switches[index] = on;
    device.events.emit('switch', index, on);
  }

  return {
    ...model,
    ...createNearbyRadio({ ...model, clock, units: [device] }),
    id,
    device,
    past,
    isWifiOn,
    reportNow,

    /** Flips a switch on the unit's own panel. */
    setSwitch(index: number, on: boolean) {
      applySwitch(index, on);
      return reportNow();
    },
    raiseFault(code: number) {
      if (!state.faults.includes(code)) {
        state.faults.push(code);
        state.alarmLog.push({ code, raisedAt: clock.now() });
      }
      return reportNow();
    },
    clearFault(code: number) {
      state.faults = state.faults.filter((active) => active !== code);
      const episode = state.alarmLog.find((logged) => logged.code === code && isActive(logged));
      if (episode) episode.clearedAt = clock.now();
      return reportNow();
    },
    /** Holds these readings whatever the rig does, until the next call. Undefined hides one. */
    pin(values: Values) {
      pinned = values;
      state.values = { ...measured, ...pinned };
      return reportNow();
    },
    setWifi(on: boolean) {
      state.wifi = { state: on ? 'online' : 'noSuchNetwork', ssid: ROUTER.ssid };
      if (!on) uplink?.cut();
      return reportNow();
    },

    sense(moment: Moment) {
      measured = READINGS[id](moment);
      state.values = { ...measured, ...pinned };
      const sample = { at: clock.now(), intervalMs: CLOUD_INTERVAL_MS, values: state.values };
      state.log.push(...writeLog([sample]));
    },
    reportTo(serverUrl: string, intervalS = CLOUD_INTERVAL_MS / SECOND) {
      uplink = startUplink({
        clock,
        intervalS,
        call: createApiCaller(serverUrl, model.secret).call,
        isOnline: isWifiOn,
        read: () => ({
          values: state.values,
          faults: [...state.faults],
          switches: state.switches.length > 0 ? [...state.switches] : undefined,
        }),
        describe: () => ({
          firmwareVersion: state.firmwareVersion,
          capabilities: device.capabilities,
          channelNames: model.channelNames,
        }),
        setSwitch: applySwitch,
      });
      return reportNow();
    },
    stop: async () => uplink?.stop(),
  };
}
