import type { Cancel, Clock } from '../clock';
import { COMMAND_TIMEOUT_MS, type Sample } from '../device';
import { decodeSample } from '../profiles/decode';
import { range } from '../profiles/fields';
import { profileOf } from '../profiles/profiles';
import { liveRegisters, planReads } from '../profiles/readPlan';
import type { BulkClient } from '../protocol/bulkClient';
import { MAX_SETTINGS, SETTING_VALUES, SWITCH_COMMANDS } from '../protocol/registers';
import { createBlockReader } from './blockReader';
import { commandAndReadBack } from './command';
import { failedWith, RequestError, withRetries, wordsOf } from './errors';
import { READ, WRITE, type Read, type Request } from './frames';
import type { Queue, SendOptions } from './queue';
import type { RadioLink } from './radio';
import { speaksOurProtocol, type Unit, type UnitIdentity } from './unit';

/** What the units behind one radio share. */
export interface LinkContext {
  link: RadioLink;
  clock: Clock;
  radioName?: string;
  queue: Queue;
  bulk: BulkClient;
  pausePolling: () => Cancel;
  onUnit: (unit: Unit) => void;
  onSample: (unit: Unit, sample: Sample) => void;
}

/** A unit, with the handles that only its session uses. */
export interface LinkedUnit {
  unit: Unit;
  poll: () => Promise<Sample>;
  /** Takes a newer identity, and tells the caller of it if it is news. */
  update(identity: UnitIdentity): void;
  retryIgnored(): Promise<void>;
}

export function createLinkedUnit(first: UnitIdentity, context: LinkContext): LinkedUnit {
  const { link, clock, radioName, queue, bulk, pausePolling } = context;
  let identity = first;
  let profile = profileOf(identity);
  let announced: string | undefined;

  function update(next: UnitIdentity): void {
    identity = next;
    profile = profileOf(next);
    if (announced === JSON.stringify(next)) return;
    announced = JSON.stringify(next);
    context.onUnit(unit);
  }

  const blocks = createBlockReader({
    lacks: () => identity.lacks ?? {},
    remember: (lacks) => update({ ...identity, lacks }),
    marker: () => profile.marker,
    readWhenIdle: (register, count) => reader({ priority: 'probe' })(register, count),
  });

  const send = (request: Omit<Request, 'address'>, options: SendOptions) =>
    queue
      .send({ ...request, address: identity.address }, { ...options, marker: profile.marker })
      .then(wordsOf);

  const reader =
    (options: SendOptions): Read =>
    (register, count) =>
      send({ fn: READ, register, operand: count }, options);

  const write = (register: number, value: number, deadline: number) =>
    send({ fn: WRITE, register, operand: value }, { priority: 'command', deadline });

  /** A block that fails leaves its values unknown, and the others are still reported. */
  async function takeSample(options: SendOptions): Promise<Sample> {
    const table = profile;
    const { registers, readBlock } = blocks.startPass(reader(options), { hurried: true });
    let at: number | undefined;
    let failure: unknown = new RequestError('implausible');
    for (const spans of planReads(table, liveRegisters(table))) {
      try {
        await readBlock(spans);
        at ??= clock.now();
      } catch (error) {
        if (failedWith(error, 'silent', 'expired', 'closed')) throw error;
        failure = error;
      }
    }

    const { switches, ...decoded } = decodeSample(table, registers);
    const isEmpty = Object.keys(decoded.values).length === 0 && !decoded.faults;
    if (at === undefined || isEmpty || table.id !== profile.id) throw failure;
    const channels = identity.channelNames.length;
    const sample: Sample = { at, ...decoded };
    if (switches && channels > 0) sample.switches = switches.slice(0, channels);
    if (!announced) update(identity);
    context.onSample(unit, sample);
    return sample;
  }

  const isSetting = (register: number) =>
    speaksOurProtocol(identity)
      ? range(SETTING_VALUES, MAX_SETTINGS).includes(register)
      : profile.settings.some((spec) => spec.register === register && spec.writable);

  const unit: Unit = {
    get identity() {
      return identity;
    },
    link,
    radioName,
    clock,
    pausePolling,
    read: (register, count, priority) =>
      withRetries(2, () => reader({ priority })(register, count)),
    async readAll(wanted, priority) {
      const { registers, readBlock } = blocks.startPass(reader({ priority }), { hurried: false });
      for (const spans of planReads(profile, wanted)) await withRetries(2, () => readBlock(spans));
      return registers;
    },
    async write(register, value) {
      if (!isSetting(register))
        throw new RangeError(`Register ${register} is not a writable setting`);
      if (value !== (value & 0xffff)) throw new RangeError(`${value} does not fit a register`);
      await write(register, value, clock.now() + COMMAND_TIMEOUT_MS);
    },
    refresh: () => withRetries(2, () => takeSample({ priority: 'command' })),
    async setSwitch(index, on) {
      if (identity.channelNames[index] === undefined)
        throw new RangeError(`There is no channel ${index}`);
      const { switches } = await commandAndReadBack(clock, {
        write: (deadline) => write(SWITCH_COMMANDS + index, Number(on), deadline),
        readBack: (deadline) => takeSample({ priority: 'command', deadline }),
      });
      return switches?.[index] === true;
    },
    async ask(...message) {
      if (!speaksOurProtocol(identity))
        throw new TypeError('This unit does not speak our protocol');
      return bulk.ask(...message);
    },
  };

  return {
    unit,
    poll: () => takeSample({ priority: 'poll' }),
    update,
    retryIgnored: blocks.retryIgnored,
  };
}
