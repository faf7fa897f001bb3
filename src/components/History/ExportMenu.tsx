import { useTranslation } from 'react-i18next';
import { useNotice } from '../../context/NoticeContext';
import { useServices } from '../../context/ServicesContext';
import { useDeviceName } from '../../hooks/useDevice';
import { useFormat } from '../../hooks/useFormat';
import type { Device } from '../../services/devices/device';
import { exportsOf, toCsvFile, type ExportKind } from '../../services/history/csvExport';
import type { HistoryView } from '../../services/history/views';
import { HeaderMenu } from '../ui/HeaderMenu';

const ICONS = {
  quarters: 'chart-line',
  days: 'chart-bar',
  ownDays: 'calendar-blank-outline',
} as const;

export function ExportMenu({ device, view }: { device: Device; view: HistoryView }) {
  const { t, i18n } = useTranslation('history');
  const { files } = useServices().platform;
  const { locale } = useFormat();
  const name = useDeviceName()(device);
  const showNotice = useNotice();

  const share = (kind: ExportKind) =>
    files
      .share(toCsvFile(kind, view, { name, locale, i18n }))
      .catch(() => showNotice(t('export.failed')));

  const items = exportsOf(view).map((kind) => ({
    icon: ICONS[kind],
    label: `${t(`export.${kind}`)} (CSV)`,
    onPress: () => void share(kind),
  }));
  return (
    items.length > 0 && <HeaderMenu icon="export-variant" label={t('export.label')} items={items} />
  );
}
