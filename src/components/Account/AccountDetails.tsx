import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useAccount } from '../../hooks/useAccount';
import { Badge } from '../ui/Badge';
import { IconDisc } from '../ui/IconDisc';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { ChangePasswordDialog } from './ChangePasswordDialog';
import { ConfirmEmail } from './ConfirmEmail';
import { DeleteAccountDialog } from './DeleteAccountDialog';
import { DialogRow } from './DialogRow';
import { DisplayNameDialog } from './DisplayNameDialog';
import { InstallerCode } from './InstallerCode';
import { SignOutRow } from './SignOutRow';

export function AccountDetails() {
  const { t } = useTranslation('account');
  const { reload } = useServices().account;
  const account = useAccount();
  // Offline, the stored details serve.
  useEffect(() => void reload().catch(() => {}), [reload]);

  const state = account?.emailConfirmed ? (
    <Badge icon="check-circle" tone="accent" label={t('details.confirmed')} />
  ) : (
    <Badge icon="alert" tone="warning" label={t('details.unconfirmed')} />
  );
  return (
    <>
      <RowGroup>
        {account && (
          <Row leading={<IconDisc name="account" />} label={account.email} caption={state} />
        )}
        <DialogRow
          label={t('details.name')}
          caption={account?.displayName}
          dialog={DisplayNameDialog}
        />
        <DialogRow label={t('changePassword.action')} dialog={ChangePasswordDialog} />
      </RowGroup>
      {account?.emailConfirmed === false && <ConfirmEmail />}
      <InstallerCode />
      <Section icon="logout" title={t('details.leaving')}>
        <RowGroup>
          <SignOutRow />
          <DialogRow
            label={t('delete.action')}
            labelTone="fault"
            chevron={false}
            dialog={DeleteAccountDialog}
          />
        </RowGroup>
      </Section>
    </>
  );
}
