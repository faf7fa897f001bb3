import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import { usePreference } from '../../hooks/usePreference';
import { useSignedIn } from '../../hooks/useSignedIn';
import { useAppNavigation } from '../../navigation/routes';
import { ActionButton } from '../ui/ActionButton';
import { EmptyState } from '../ui/EmptyState';
import { Page } from '../ui/Page';
import { RowGroup } from '../ui/RowGroup';
import { SkeletonRow } from '../ui/SkeletonRow';
import { AddButtons } from './AddButtons';

export function NoDevices() {
  const { t } = useTranslation(['devices', 'settings']);
  const navigation = useAppNavigation();
  const signedIn = useSignedIn();
  const tourSeen = usePreference('tourSeen');
  const list = useStore(useServices().cloudDevices.store, (state) => signedIn && state.list);

  if (list === 'loading') {
    return (
      <Page>
        <RowGroup>
          <SkeletonRow />
          <SkeletonRow />
        </RowGroup>
        <AddButtons />
      </Page>
    );
  }
  if (list === 'failed') {
    return (
      <Page>
        <EmptyState icon="cloud-off-outline" title={t('list.noServer')} text={t('list.notLoaded')}>
          <AddButtons />
        </EmptyState>
      </Page>
    );
  }
  return (
    <Page>
      <EmptyState
        icon="rv-truck"
        title={t('list.empty')}
        text={t(signedIn ? 'list.emptySignedIn' : 'list.emptyText')}
      >
        <AddButtons />
        {!tourSeen && (
          <ActionButton
            kind="plain"
            label={t('settings:tour.start')}
            onPress={() => navigation.navigate('Tour')}
          />
        )}
      </EmptyState>
    </Page>
  );
}
