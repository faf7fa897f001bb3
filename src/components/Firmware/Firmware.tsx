import { canCancel, isRunning } from '@sunberth/core/firmware/job';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import { useUnit } from '../../hooks/useDevice';
import type { Device } from '../../services/devices/device';
import { NeedsBluetooth } from '../Connection/NeedsBluetooth';
import { ActionButton } from '../ui/ActionButton';
import { BottomBar } from '../ui/BottomBar';
import { Page } from '../ui/Page';
import { SafetyNote } from '../ui/SafetyNote';
import { Section } from '../ui/Section';
import { CheckStatus } from './CheckStatus';
import { DownloadAhead } from './DownloadAhead';
import { JobOutcome } from './JobOutcome';
import { UpdateSteps } from './UpdateSteps';
import { useAvailableUpdate } from './useAvailableUpdate';
import { useJob } from './useJob';
import { VersionCard } from './VersionCard';

export function Firmware({ device }: { device: Device }) {
  const { t } = useTranslation(['firmware', 'common']);
  const { firmware } = useServices();
  const known = useStore(firmware.releases.store, (models) => models[device.model]) ?? {};
  const release = useAvailableUpdate(device);
  const connected = useUnit(device.id) !== undefined;
  const job = useJob(device);
  const running = isRunning(job);
  const failed = job?.state === 'failed';
  const newest = known.answer?.release;
  const described = release ?? (newest?.version === device.firmwareVersion ? newest : undefined);
  // A finished job gives way to the next release.
  const shownJob = job?.state === 'done' && release ? undefined : job;

  const cancel = job && canCancel(job) && (
    <ActionButton
      kind="outlined"
      label={t('common:action.cancel')}
      onPress={() => firmware.cancel(device.id)}
    />
  );
  // Another try waits for the link itself, which is usually still coming back.
  const start = release && !running && (connected || failed) && (
    <ActionButton
      label={t(failed ? 'common:action.retry' : 'update')}
      disabled={known.aheadBytes !== undefined}
      onPress={() => void firmware.update(device.id, release)}
    />
  );
  const action = cancel || start;

  return (
    <Page bottom={action && <BottomBar>{action}</BottomBar>}>
      <SafetyNote />
      <VersionCard
        installed={device.firmwareVersion}
        available={release?.version}
        notes={described?.notes}
        brief={running || failed}
      />
      {release || running || job?.state === 'done' ? (
        <Section
          icon="update"
          title={t('heading')}
          caption={release || running ? t('keepOpen') : undefined}
        >
          {shownJob && <JobOutcome job={shownJob} />}
          <UpdateSteps job={shownJob} />
        </Section>
      ) : (
        <CheckStatus device={device} known={known} />
      )}
      {release && !running && !failed && !connected && (
        <NeedsBluetooth
          device={device}
          title={t('needsBluetooth.title')}
          text={t('needsBluetooth.text')}
        />
      )}
      {release && !running && <DownloadAhead release={release} known={known} />}
    </Page>
  );
}
