import { useEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import { Callout } from '../ui/Callout';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { SkeletonRow } from '../ui/SkeletonRow';

/** The frame round notification preferences, which fetches them afresh as it opens. */
export function PrefsSection({ children }: PropsWithChildren) {
  const { t } = useTranslation('alarms');
  const { notifications, cloud } = useServices();
  const known = useStore(notifications.prefs, ({ prefs }) => prefs !== undefined);
  const reachable = useStore(cloud.store, (state) => state.reachable);
  useEffect(() => void notifications.refresh(), [notifications]);

  return (
    <Section icon="bell-outline" title={t('notify.title')} caption={t('notify.mayBeLate')}>
      {!reachable && <Callout kind="info" icon="cloud-off-outline" text={t('notify.offline')} />}
      {known ? children : <RowGroup>{reachable && <SkeletonRow />}</RowGroup>}
    </Section>
  );
}
