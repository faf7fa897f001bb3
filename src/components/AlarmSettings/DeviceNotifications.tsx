import { SEVERITIES } from '@sunberth/core/alarms/episode';
import { isApiError } from '@sunberth/core/api/errors';
import type { NotificationPref } from '@sunberth/core/api/notifications';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotice } from '../../context/NoticeContext';
import { useServices } from '../../context/ServicesContext';
import { PermissionCallout } from '../Notifications/PermissionCallout';
import { UnconfirmedCallout } from '../Notifications/UnconfirmedCallout';
import { useChangePref } from '../Notifications/usePref';
import { ActionButton } from '../ui/ActionButton';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Select } from '../ui/Select';
import { ToggleRow } from '../ui/Toggle';

function TestButton({ cloudId }: { cloudId: string }) {
  const { t } = useTranslation(['alarms', 'errors']);
  const { notifications } = useServices();
  const notice = useNotice();
  const [busy, setBusy] = useState(false);

  function send() {
    setBusy(true);
    void notifications
      .sendTest(cloudId)
      .then(
        () => notice(t('notify.testSent')),
        (error: unknown) => notice(t(`errors:${isApiError(error) ? error.code : 'internal'}`)),
      )
      .finally(() => setBusy(false));
  }

  return (
    <ActionButton
      kind="outlined"
      icon="send-outline"
      label={t('notify.test')}
      busy={busy}
      onPress={send}
    />
  );
}

export function DeviceNotifications({ pref }: { pref: NotificationPref }) {
  const { t } = useTranslation('alarms');
  const change = useChangePref();
  const { enabled } = pref;

  return (
    <>
      {enabled && <PermissionCallout />}
      <RowGroup>
        <ToggleRow
          label={t('notify.me')}
          caption={t('notify.allPhones')}
          value={enabled}
          onChange={(on) => change(pref, { enabled: on })}
        />
        {enabled && (
          <Row label={t('minimum.label')}>
            <Select
              label={t('minimum.label')}
              options={SEVERITIES.map((value) => ({ value, label: t(`minimum.${value}`) }))}
              value={pref.alarmSeverityMin}
              onChange={(alarmSeverityMin) => change(pref, { alarmSeverityMin })}
            />
          </Row>
        )}
        {enabled && (
          <ToggleRow
            label={t('notify.byMail')}
            value={pref.byMail}
            onChange={(byMail) => change(pref, { byMail })}
          />
        )}
      </RowGroup>
      {enabled && pref.byMail && <UnconfirmedCallout />}
      {enabled && <TestButton cloudId={pref.deviceId} />}
    </>
  );
}
