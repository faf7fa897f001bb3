import { sleep, type Clock } from '../clock';
import { COMMAND_TIMEOUT_MS, type Sample } from '../device';
import { failedWith } from './errors';

const RETRY_MS = 100;

interface SwitchSteps {
  write: (deadline: number) => Promise<unknown>;
  readBack: (deadline: number) => Promise<Sample>;
}

/**
 * Sends a command at most once, since repeating it could undo a press on the unit's own panel,
 * then reads until a sample comes or the command's time is up.
 */
export async function commandAndReadBack(
  clock: Clock,
  { write, readBack }: SwitchSteps,
): Promise<Sample> {
  const deadline = clock.now() + COMMAND_TIMEOUT_MS;
  let sent = false;
  for (;;) {
    try {
      if (!sent) await write(deadline);
      sent = true;
      return await readBack(deadline);
    } catch (error) {
      if (!failedWith(error, 'timeout', 'garbled', 'implausible', 'silent')) throw error;
      sent ||= !failedWith(error, 'silent');
      await sleep(clock, Math.min(RETRY_MS, deadline - clock.now()));
    }
  }
}
