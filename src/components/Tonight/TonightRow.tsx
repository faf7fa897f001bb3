import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { useGroupOf } from '../Rig/useRig';
import { IconDisc } from '../ui/IconDisc';
import { Row } from '../ui/Row';
import { useOutlook, VERDICT_LOOKS, verdictOf } from './useOutlook';

export function TonightRow({ deviceId }: { deviceId: string }) {
  const { t } = useTranslation(['rig', 'common']);
  const navigation = useAppNavigation();
  const verdict = useOutlook(useGroupOf(deviceId), verdictOf);
  const { icon, tone } = VERDICT_LOOKS[verdict];
  return (
    <Row
      leading={<IconDisc name={icon} tone={tone} />}
      label={t('common:screen.Tonight')}
      caption={t(`verdict.${verdict}`)}
      onPress={() => navigation.navigate('Tonight', { deviceId })}
    />
  );
}
