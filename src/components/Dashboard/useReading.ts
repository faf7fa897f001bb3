import { CHARGE_STAGES, INPUT_SOURCES, INVERTER_MODES, type ValueKey } from '@sunberth/core/values';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useStatus } from '../../hooks/useStatus';
import { NO_VALUE } from '../../services/language/formatter';

const CODED_TEXTS = {
  chargeStage: CHARGE_STAGES.map((name) => `chargeStage.${name}` as const),
  inverterMode: INVERTER_MODES.map((name) => `inverterMode.${name}` as const),
  inputSource: INPUT_SOURCES.map((name) => `inputSource.${name}` as const),
};
const isCoded = (key: ValueKey): key is keyof typeof CODED_TEXTS => key in CODED_TEXTS;

/** One value as text. It re-renders only when that text, or its freshness, changes. */
export function useReading(deviceId: string, key: ValueKey) {
  const { t } = useTranslation('dashboard');
  const format = useFormat();

  function toText(value: number | undefined) {
    if (value === undefined || !isCoded(key)) return format.value(key, value);
    const name = CODED_TEXTS[key][value];
    return name ? t(name) : NO_VALUE;
  }

  return useStatus(deviceId, ({ sample, stale }) => ({
    text: toText(sample?.values[key]),
    tone: stale ? ('muted' as const) : ('text' as const),
  }));
}

export const useReportedKeys = <Key extends ValueKey>(deviceId: string, keys: readonly Key[]) =>
  useStatus(deviceId, ({ sample }) => keys.filter((key) => sample?.values[key] !== undefined));
