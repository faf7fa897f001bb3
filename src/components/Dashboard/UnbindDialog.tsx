import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { Callout } from '../ui/Callout';
import { ConfirmDialog } from '../ui/ConfirmDialog';

interface Props {
  deviceId: string;
  name: string;
  onClose: () => void;
}

export function UnbindDialog({ deviceId, name, onClose }: Props) {
  const { t } = useTranslation('dashboard');
  const { cloudDevices } = useServices();
  const [state, setState] = useState<'asking' | 'busy' | 'failed'>('asking');

  function unbind() {
    setState('busy');
    cloudDevices.unbind(deviceId).then(onClose, () => setState('failed'));
  }

  return (
    <ConfirmDialog
      title={t('unbind.title', { name })}
      text={t('unbind.text')}
      confirmLabel={t('unbind.confirm')}
      destructive
      busy={state === 'busy'}
      onConfirm={unbind}
      onCancel={onClose}
    >
      {state === 'failed' && <Callout kind="fault" text={t('unbind.failed')} />}
    </ConfirmDialog>
  );
}
