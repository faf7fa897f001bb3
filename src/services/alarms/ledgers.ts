import { alarmKind } from '@sunberth/core/alarms/catalogue';
import { isActive, severityRank } from '@sunberth/core/alarms/episode';
import { MINUTE } from '@sunberth/core/clock';
import { dequal } from 'dequal/lite';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { StorageService } from '../storage/storageService';
import { withFirstPageOnly } from './cloudLedger';
import { EMPTY_LEDGER, ledgerSchema, rowsOf, type Ledger } from './ledger';
import type { AlarmRow } from './rows';

/** How far the stored "last heard" times may lag, since they move with every sample. */
const HEARD_LAG_MS = 10 * MINUTE;

const CHOICE = { levels: true, unsentSince: true } as const;
const choicesFormat = { version: 1, schema: z.record(z.string(), ledgerSchema.pick(CHOICE)) };
const findingsFormat = { version: 1, schema: ledgerSchema.omit(CHOICE) };

const rank = ({ code }: AlarmRow) => severityRank(alarmKind(code).severity);

function viewOf(ledger: Ledger) {
  const rows = rowsOf(ledger);
  const { levels, unsentSince, cloud } = ledger;
  return {
    /** The worst first. */
    active: rows.filter(isActive).sort((a, b) => rank(b) - rank(a)),
    past: rows.filter((row) => !isActive(row)),
    hasOlder: cloud?.hasOlder ?? false,
    cloudHeardAt: cloud?.judgedAt ? cloud.judgedAt + cloud.skewMs : undefined,
    levels,
    levelsUnsent: unsentSince !== undefined,
  };
}
export type AlarmsView = ReturnType<typeof viewOf>;
export const NO_ALARMS = viewOf(EMPTY_LEDGER);

function differs(a: Ledger, b: Ledger): boolean {
  const far = (x = 0, y = 0) => Math.abs(x - y) > HEARD_LAG_MS;
  const episodes = ({ watch, past, cloud }: Ledger) => [watch, past, cloud?.active, cloud?.listed];
  return (
    !dequal(episodes(a), episodes(b)) ||
    (a.watch.length > 0 && far(a.heardAt, b.heardAt)) ||
    far(a.cloud?.judgedAt, b.cloud?.judgedAt)
  );
}

export type Ledgers = Awaited<ReturnType<typeof openLedgers>>;

/** Every device's ledger: kept in storage, and published as what the screens show. */
export async function openLedgers(storage: StorageService, deviceIds: string[]) {
  const choicesRecord = storage.durable('alarmLevels', choicesFormat);
  const findingsRecord = (id: string) => storage.cached(`alarms/${id}`, findingsFormat);
  const [choices = {}, findings] = await Promise.all([
    choicesRecord.load(),
    Promise.all(deviceIds.map((id) => findingsRecord(id).load())),
  ]);

  const ledgers = new Map<string, Ledger>(
    deviceIds.map((id, index) => [id, { ...EMPTY_LEDGER, ...findings[index], ...choices[id] }]),
  );
  const saved = new Map(ledgers);
  const store = createStore<Record<string, AlarmsView | undefined>>(() =>
    Object.fromEntries([...ledgers].map(([id, ledger]) => [id, viewOf(ledger)])),
  );
  const get = (id: string) => ledgers.get(id) ?? EMPTY_LEDGER;

  function save(id: string) {
    const { levels, unsentSince, ...found } = withFirstPageOnly(get(id));
    saved.set(id, get(id));
    void findingsRecord(id).save(found);
  }

  function update(id: string, change: (ledger: Ledger) => Ledger) {
    const before = get(id);
    const ledger = change(before);
    const { levels, unsentSince } = ledger;
    ledgers.set(id, ledger);
    if (!dequal([levels, unsentSince], [before.levels, before.unsentSince])) {
      void choicesRecord.save(Object.assign(choices, { [id]: { levels, unsentSince } }));
    }
    if (differs(ledger, saved.get(id) ?? EMPTY_LEDGER)) save(id);
    if (!dequal({ ...ledger, heardAt: 0 }, { ...before, heardAt: 0 })) {
      store.setState({ [id]: viewOf(ledger) });
    }
  }

  return {
    store,
    get,
    update,
    /** Notes when a device with an open episode was last heard, as its link closes. */
    saveLastHeard: (id: string) => {
      if (get(id).watch.length > 0) save(id);
    },
    remove: (id: string) => {
      ledgers.delete(id);
      saved.delete(id);
      store.setState({ [id]: undefined });
      void findingsRecord(id).remove();
      if (id in choices && delete choices[id]) void choicesRecord.save(choices);
    },
  };
}
