import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { Callout } from '../ui/Callout';
import { ConfirmDialog } from '../ui/ConfirmDialog';

/** Asked just after a bind, when the reason for the system's question is plain. */
export function NotificationOffer({ cloudId }: { cloudId: string }) {
  const { t } = useTranslation('alarms');
  const { notifications, devices } = useServices();
  const [state, setState] = useState<'asking' | 'busy' | 'failed'>('asking');

  function turnOn() {
    setState('busy');
    notifications
      .change(cloudId, { enabled: true })
      .then(notifications.closeOffer, () => setState('failed'));
  }

  return (
    <ConfirmDialog
      title={t('offer.title')}
      text={t('offer.text', { name: devices.byCloudId(cloudId)?.cloud?.nickname })}
      confirmLabel={t('offer.accept')}
      cancelLabel={t('offer.decline')}
      busy={state === 'busy'}
      onConfirm={turnOn}
      onCancel={notifications.closeOffer}
    >
      {state === 'failed' && <Callout kind="fault" text={t('notify.notSaved')} />}
    </ConfirmDialog>
  );
}
