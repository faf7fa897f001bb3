import { createInstallerCode, withdrawInstallerCodes } from '@sunberth/core/api/devices';
import type { RouteResponse } from '@sunberth/core/api/route';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNotice } from '../../context/NoticeContext';
import { useServices } from '../../context/ServicesContext';
import { useFormat } from '../../hooks/useFormat';
import { useAttempt } from '../Form/useAttempt';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { Spinner } from '../ui/Spinner';

function ActionRow({ label, work }: { label: string; work: () => Promise<void> }) {
  const { busy, onPress } = useAttempt(work);
  return (
    <Row label={label} labelTone="accent" chevron={false} disabled={busy} onPress={onPress}>
      {busy && <Spinner />}
    </Row>
  );
}

export function InstallerCode() {
  const { t } = useTranslation('account');
  const { cloud } = useServices();
  const format = useFormat();
  const notice = useNotice();
  const [made, setMade] = useState<RouteResponse<typeof createInstallerCode>>();

  const create = () => cloud.call(createInstallerCode, {}).then(setMade);
  async function withdraw() {
    await cloud.call(withdrawInstallerCodes, {});
    setMade(undefined);
    notice(t('installer.withdrawn'));
  }

  return (
    <Section icon="account-wrench-outline" title={t('installer.code')} caption={t('installer.why')}>
      {made && (
        <Card>
          <View role="status" aria-live="polite">
            <AppText variant="figureLarge" centered selectable>
              {made.code}
            </AppText>
            <AppText variant="caption" tone="muted" centered>
              {t('installer.validUntil', {
                moment: format.moment(Date.parse(made.expiresAt), cloud.serverNow()),
              })}
            </AppText>
          </View>
        </Card>
      )}
      <RowGroup>
        <ActionRow label={t(made ? 'installer.createAnother' : 'installer.create')} work={create} />
        <ActionRow label={t('installer.withdraw')} work={withdraw} />
      </RowGroup>
    </Section>
  );
}
