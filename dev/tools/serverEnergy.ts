import { getHistory } from '@sunberth/core/api/history';
import { MAX_BACKLOG_MS, MAX_REPORT_SAMPLES } from '@sunberth/core/api/reports';
import { DAY } from '@sunberth/core/clock';
import type { Sample } from '@sunberth/core/device';
import { keepHistory } from '../../server/history/upkeep';
import { createDice, withRepeats } from '../server/disorder';
import { createSettableClock, reporter } from '../server/reporting';
import { startTestServer } from '../server/testServer';

export interface DailyEnergy {
  date: string;
  solarKWh?: number | null;
  loadKWh?: number | null;
  recordedPct?: number | null;
}

/** The unit gets through this often, and then sends all that is due. */
const CONTACT_MS = 5 * DAY;
/** Sent one by one at each contact, since the server stores those another way than a backlog. */
const SINGLES = 10;

/** Samples by the time of the contact that carries them. */
type Contacts = [at: number, samples: Sample[]][];

function toContacts(samples: Sample[], delayMs: () => number): Contacts {
  const contacts = new Map<number, Sample[]>();
  for (const sample of samples) {
    const at = Math.ceil((sample.at + delayMs()) / CONTACT_MS) * CONTACT_MS;
    if (!contacts.has(at)) contacts.set(at, []);
    contacts.get(at)?.push(sample);
  }
  return [...contacts].sort(([a], [b]) => a - b);
}

export const sentInOrder = (samples: Sample[]) => toContacts(samples, () => 0);

/** Shuffled as far as the backlog limit allows, with a tenth sent twice. */
export function sentShuffled(samples: Sample[]): Contacts {
  const dice = createDice(1);
  return toContacts(dice.shuffle(withRepeats(samples, dice)), () =>
    dice.below(MAX_BACKLOG_MS - CONTACT_MS),
  );
}

/** Reports to a real server whose clock follows the contacts, and asks it for the days given. */
export async function dailyEnergyFromServer(
  contacts: Contacts,
  { dates, zone, intervalS }: { dates: string[]; zone: string; intervalS: number },
): Promise<DailyEnergy[]> {
  const clock = createSettableClock(0);
  const server = await startTestServer({ clock });
  try {
    const account = await server.addAccount();
    const device = await server.addDevice(account);
    for (const [at, samples] of contacts) {
      clock.set(at);
      await keepHistory(server.context);
      for (let from = 0, to; from < samples.length; from = to) {
        to = from + (from < SINGLES ? 1 : MAX_REPORT_SAMPLES);
        await reporter(clock)(device, samples.slice(from, to), { intervalS });
      }
    }

    const owner = await server.signIn(account);
    const found: DailyEnergy[] = [];
    for (const month of new Set(dates.map((date) => date.slice(0, 7)))) {
      const { days } = await owner.call(getHistory, {
        params: { id: device.id },
        query: { metric: 'solarW', range: 'month', date: `${month}-01`, zone },
      });
      found.push(
        ...days.map(({ kWh, ...day }) => ({ ...day, solarKWh: kWh.solar, loadKWh: kWh.load })),
      );
    }
    return found;
  } finally {
    await server.stop();
  }
}
