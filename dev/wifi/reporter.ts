import {
  MAX_BACKLOG_MS,
  MAX_REPORT_SAMPLES,
  postReport,
  type Report,
} from '@sunberth/core/api/reports';
import { SECOND, type Clock } from '@sunberth/core/clock';
import type { Sample } from '@sunberth/core/device';
import type { ApiCaller } from '../server/apiCaller';

interface ReporterOptions {
  clock: Clock;
  call: ApiCaller['call'];
  intervalS: number;
  measure: () => Sample;
  describe: () => Report['description'];
}

/** A unit's reports: a sample each interval, kept until the server has acknowledged it. */
export function startReporter({ clock, call, intervalS, measure, describe }: ReporterOptions) {
  const mostKept = MAX_BACKLOG_MS / (intervalS * SECOND);
  const backlog: Sample[] = [];
  let described = '';
  let sending = Promise.resolve();

  async function sendBacklog() {
    backlog.splice(0, backlog.length - mostKept);
    while (backlog.length > 0) {
      const samples = backlog.slice(0, MAX_REPORT_SAMPLES);
      const description = describe();
      const body: Report = { sentAt: clock.now(), intervalS, samples };
      if (JSON.stringify(description) !== described) body.description = description;
      await call(postReport, { body });
      described = JSON.stringify(description);
      backlog.splice(0, samples.length);
    }
  }

  /** Resolves once it has tried. What did not get through goes with the next report. */
  function reportNow() {
    backlog.push(measure());
    sending = sending.then(sendBacklog).catch(() => {});
    return sending;
  }

  const tick = () => {
    cancel = clock.after(intervalS * SECOND, tick);
    void reportNow();
  };
  let cancel = clock.after(intervalS * SECOND, tick);

  return {
    reportNow,
    async stop() {
      cancel();
      await sending;
    },
  };
}
