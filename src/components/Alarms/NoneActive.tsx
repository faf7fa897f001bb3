import { useTranslation } from 'react-i18next';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { SkeletonRow } from '../ui/SkeletonRow';
import type { Watcher } from './useWatcher';

/** No alarm is good news only while someone is watching. */
export function NoneActive({ watcher }: { watcher: Watcher }) {
  const { t } = useTranslation('alarms');
  const watched = watcher === 'cloud' || watcher === 'phone';
  const mark = watched
    ? ({ name: 'check-circle', tone: 'battery' } as const)
    : ({ name: 'help-circle-outline', tone: 'muted' } as const);
  return (
    <RowGroup>
      {watcher === 'checking' ? (
        <SkeletonRow />
      ) : (
        <Row
          leading={<Icon size={26} {...mark} />}
          label={t(watched ? 'none.active' : 'none.known')}
          caption={t(`none.${watcher}`)}
        />
      )}
    </RowGroup>
  );
}
