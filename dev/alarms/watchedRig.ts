import { listAlarms } from '@sunberth/core/api/alarms';
import { setNotificationPref, type NotificationPref } from '@sunberth/core/api/notifications';
import { MINUTE } from '@sunberth/core/clock';
import type { Sample } from '@sunberth/core/device';
import { patrol } from '../../server/alarms/patrol';
import { createTestPhone } from '../push/testPhone';
import type { Fixtures } from '../server/fixtures';
import { createSettableClock, reporter } from '../server/reporting';
import { startTestServer } from '../server/testServer';
import { samplesAfter, type Reading } from './samples';

interface RigOptions {
  account?: Parameters<Fixtures['addAccount']>[0];
  nickname?: string;
  pref?: Partial<NotificationPref>;
}

/** The real server on a clock that only the test moves. Its timers stay real. */
export async function startWatchingServer() {
  const clock = createSettableClock(Date.UTC(2027, 5, 8, 12));
  const skip = (ms: number) => clock.set(clock.now() + ms);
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
    const send = (samples: Sample[]) => reporter(clock)(unit, samples);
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
        const samples = samplesAfter(clock.now(), [ms, reading]);
        skip(ms);
        return send(samples);
      },
      alarms: (query = {}) => phone.cloud.call(listAlarms, { params, query }),
      /** The titles of what the phone shows when it next wakes. */
      async heard() {
        await phone.push.collect();
        return phone.system.shown.splice(0).map(({ title }) => title);
      },
    };
  }

  /** Lets time pass with the server on patrol. To the patrol, `skip` is downtime. */
  async function stayUp(ms: number) {
    for (let passed = 0; passed < ms; passed += MINUTE) {
      skip(MINUTE);
      await patrol(server.context);
    }
  }

  return { ...server, clock, skip, addRig, stayUp };
}
