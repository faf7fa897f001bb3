import { combineRig, type RigPicture } from '@sunberth/core/rig/combine';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { BaseServices } from '../baseServices';

const rigSchema = z.object({ id: z.string(), name: z.string(), deviceIds: z.array(z.string()) });
export type Rig = z.infer<typeof rigSchema>;

/** The devices around one battery bank: a rig, or a device that is in none. */
export type Group = Pick<Rig, 'id' | 'deviceIds'>;

const bankSchema = z.object({ reservePct: z.number(), capacityAh: z.number() }).partial();
export type BankSettings = z.infer<typeof bankSchema>;

const stateSchema = z.object({
  rigs: z.array(rigSchema),
  /** What the owner entered, by group. */
  banks: z.record(z.string(), bankSchema),
  offerDeclined: z.boolean(),
});
type State = z.infer<typeof stateSchema>;

export type RigsService = Awaited<ReturnType<typeof createRigsService>>;

export async function createRigsService({ platform, storage, devices, telemetry }: BaseServices) {
  const record = storage.durable('rigs', { version: 1, schema: stateSchema });
  const stored = await record.load();
  const store = createStore<State>(() => stored ?? { rigs: [], banks: {}, offerDeclined: false });
  const pictures = new WeakMap<Group, { basis: object[]; combined: RigPicture }>();

  function update(change: Partial<State>) {
    store.setState(change);
    void record.save(store.getState());
  }

  function setRigs(all: Rig[]) {
    const rigs = all.filter(({ deviceIds }) => deviceIds.length > 0);
    const exists = (id: string) => devices.get(id) ?? rigs.some((rig) => rig.id === id);
    const banks = Object.entries(store.getState().banks).filter(([id]) => exists(id));
    update({ rigs, banks: Object.fromEntries(banks) });
  }

  const rigsWithout = (ids: string[]) =>
    store
      .getState()
      .rigs.map((rig) => ({ ...rig, deviceIds: rig.deviceIds.filter((id) => !ids.includes(id)) }));

  function setBank(groupId: string, settings: BankSettings) {
    const { banks } = store.getState();
    update({ banks: { ...banks, [groupId]: { ...banks[groupId], ...settings } } });
  }

  /** Several parts of a screen ask after each sample, and all but the first get the same answer. */
  function picture(group: Group): RigPicture {
    const basis = [devices.store.getState().devices, telemetry.store.getState()];
    const last = pictures.get(group);
    if (last && shallow(last.basis, basis)) return last.combined;
    const combined = combineRig(
      group.deviceIds.flatMap((id) => {
        const device = devices.get(id);
        return device ? { id, type: device.type, ...telemetry.status(id) } : [];
      }),
    );
    pictures.set(group, { basis, combined });
    return combined;
  }

  devices.events.on('removed', (id) => setRigs(rigsWithout([id])));

  return {
    store,
    setBank,
    create(name: string, deviceIds: string[]) {
      const id = platform.crypto.randomUuid();
      setRigs([...rigsWithout(deviceIds), { id, name, deviceIds }]);
      // A reserve set for one of its devices must not fall back to the default unseen.
      const reserves = deviceIds.flatMap(
        (member) => store.getState().banks[member]?.reservePct ?? [],
      );
      if (reserves.length > 0) setBank(id, { reservePct: Math.max(...reserves) });
    },
    /** A device is in one rig at most, so it leaves any other. */
    edit: (rig: Rig) =>
      setRigs(rigsWithout(rig.deviceIds).map((one) => (one.id === rig.id ? rig : one))),
    remove: (id: string) => setRigs(store.getState().rigs.filter((rig) => rig.id !== id)),
    declineOffer: () => update({ offerDeclined: true }),
    picture,
  };
}
