import { RIG_FIGURES } from '@sunberth/core/rig/combine';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useDerived } from '../../hooks/useDerived';
import { useFormat } from '../../hooks/useFormat';
import type { Rig } from '../../services/rigs/rigsService';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { useNameList } from './useRig';

export function FigureSources({ rig }: { rig: Rig }) {
  const { t } = useTranslation(['rig', 'common']);
  const { rigs, telemetry } = useServices();
  const format = useFormat();
  const listNames = useNameList();
  const { figures, stale } = useDerived(telemetry.store, () => {
    const { figures, stale } = rigs.picture(rig);
    return { figures, stale };
  });
  return (
    <Section icon="source-branch" title={t('sources.title')} caption={t('sources.caption')}>
      <RowGroup>
        {RIG_FIGURES.map((key) => {
          const figure = figures[key];
          if (!figure) return null;
          const how = figure.value === undefined ? 'unknown' : figure.how;
          return (
            <Row
              key={key}
              label={t(`common:value.${key}`)}
              caption={t(`sources.${how}`, { names: listNames(figure.from) })}
            >
              <AppText variant="figure" tone={stale ? 'muted' : 'text'}>
                {format.value(key, figure.value)}
              </AppText>
            </Row>
          );
        })}
      </RowGroup>
    </Section>
  );
}
