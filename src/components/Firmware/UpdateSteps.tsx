import { SECOND } from '@sunberth/core/clock';
import { MIN_SOC_PCT } from '@sunberth/core/firmware/gates';
import { JOB_STEPS, type FirmwareJob, type JobStep } from '@sunberth/core/firmware/job';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';

const STEPS = JOB_STEPS.filter((step) => step !== 'done');

const LOOKS = {
  waiting: { icon: 'circle-outline', iconTone: 'muted', tone: 'muted', variant: 'body' },
  active: { icon: 'progress-upload', iconTone: 'accent', tone: 'text', variant: 'strong' },
  done: { icon: 'check-circle', iconTone: 'accent', tone: 'text', variant: 'body' },
  failed: { icon: 'alert-octagon', iconTone: 'fault', tone: 'text', variant: 'strong' },
} as const;

function statusOf(step: JobStep, job?: FirmwareJob): keyof typeof LOOKS {
  if (!job) return 'waiting';
  // The second look at battery and signal comes after the download, but it is shown as the first step.
  const stoppedAt = job.error === 'blocked' ? 'idle' : job.failedIn;
  const reached = job.state === 'failed' ? (stoppedAt ?? 'idle') : job.state;
  if (step === reached) return job.state === 'failed' ? 'failed' : 'active';
  return JOB_STEPS.indexOf(step) < JOB_STEPS.indexOf(reached) ? 'done' : 'waiting';
}

type ProgressProps = Pick<FirmwareJob, 'bytes' | 'sizeBytes' | 'msLeft'> & { label: string };

export function ByteProgress({ bytes, sizeBytes, msLeft, label }: ProgressProps) {
  const { t } = useTranslation('firmware');
  const format = useFormat();
  const [done, total] = [bytes, sizeBytes].map((count) => format.number(Math.ceil(count / 1024)));
  const time = msLeft && t('timeLeft', { time: format.duration(Math.max(msLeft, SECOND)) });
  return (
    <>
      <ProgressBar label={label} fraction={bytes / sizeBytes} />
      <AppText variant="caption" tone="muted">
        {[t('bytes', { done, total }), time].filter(Boolean).join(' · ')}
      </AppText>
    </>
  );
}

function Step({ step, job }: { step: (typeof STEPS)[number]; job?: FirmwareJob }) {
  const { t } = useTranslation('firmware');
  const format = useFormat();
  const status = statusOf(step, job);
  const { icon, iconTone, ...text } = LOOKS[status];
  const { socPct, rssi = 0 } = job?.readings ?? {};
  const label = t(`step.${step}.${status}`, {
    progress: job?.progress,
    least: format.value('socPct', MIN_SOC_PCT),
    soc: format.value('socPct', socPct),
    rssi: format.number(rssi),
  });
  const movesBytes = step === 'downloading' || step === 'transferring';
  return (
    <View role="listitem" style={styles.step}>
      <Icon name={icon} size={24} tone={iconTone} />
      <View style={styles.words}>
        <AppText {...text}>{label}</AppText>
        {job && movesBytes && status === 'active' && <ByteProgress {...job} label={label} />}
      </View>
    </View>
  );
}

export function UpdateSteps({ job }: { job?: FirmwareJob }) {
  return (
    <Card role="list" style={styles.steps}>
      {STEPS.map((step) => (
        <Step key={step} step={step} job={job} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  steps: { gap: 16, paddingVertical: 20 },
  step: { flexDirection: 'row', gap: 10 },
  words: { flex: 1, gap: 7, paddingTop: 1 },
});
