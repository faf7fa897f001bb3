import { listAlarms } from '@sunberth/core/api/alarms';
import { setNotificationPref, type NotificationPref } from '@sunberth/core/api/notifications';
import { postReport } from '@sunberth/core/api/reports';
import { MINUTE, SECOND, systemClock } from '@sunberth/core/clock';
import { CLOUD_INTERVAL_MS, type Sample } from '@sunberth/core/device';
import { patrol } from '../../server/alarms/patrol';
import { createTestPhone } from '../push/testPhone';
import type { Fixtures } from '../server/fixtures';
import { startTestServer } from '../server/testServer';
import { samplesAfter, type Reading } from './samples';

interface RigOptions {
  account?: Parameters<Fixtures['addAccount']>[0];
  nickname?: string;
  pref?: Partial<NotificationPref>;
}

/** The real server on a clock that only the test moves. Its timers stay real. */
export async function startWatchingServer() {
  const time = { now: Date.UTC(2027, 5, 8, 12) };
  const clock = { ...systemClock, now: () => time.now };
  const server = await startTestServer({ clock });

  /** An owner with a registered phone, and a unit whose every alarm they want to hear of. */
  async function addRig({ account, nickname, pref }: RigOptions = {}) {
    const owner = await server.addAccount(account);
    const unit = await server.addDevice(owner, { nickname });
    const phone = await createTestPhone(server.url, owner, clock);
    const params = { id: unit.id };

    const setPref = (changes?: Partial<NotificationPref>) =>
      phone.cloud.call(setNotificationPref, {
        body: { deviceId: unit.id, enabled: true, alarmSeverityMin: 'info', ...changes },
      });
    const send = (samples: Sample[]) =>
      unit.call(postReport, {
        body: { sentAt: time.now, intervalS: CLOUD_INTERVAL_MS / SECOND, samples },
      });
    const token = await phone.push.register();
    await setPref(pref);

    return {
      owner,
      phone,
      token,
      params,
      setPref,
      send,
      /** Lets `ms` pass, and reports what the unit measured meanwhile. */
      live(ms: number, reading: Reading = {}) {
        const samples = samplesAfter(time.now, [ms, reading]);
        time.now += ms;
        return send(samples);
      },
      alarms: (query = {}) => phone.cloud.call(listAlarms, { params, query }),
      /** The titles of what the phone shows when it next wakes. */
      async heard() {
        await phone.push.collect();
        return phone.trayState.shown.splice(0).map(({ title }) => title);
      },
    };
  }

  /** Lets time pass with the server on patrol. Moving `time` by hand is downtime. */
  async function stayUp(ms: number) {
    for (let passed = 0; passed < ms; passed += MINUTE) {
      time.now += MINUTE;
      await patrol(server.context);
    }
  }

  return { ...server, time, clock, addRig, stayUp };
}
