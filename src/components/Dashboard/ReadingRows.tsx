import type { ValueKey } from '@sunberth/core/values';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { useReading, useReportedKeys } from './useReading';

function ReadingRow({ deviceId, valueKey }: { deviceId: string; valueKey: ValueKey }) {
  const { t } = useTranslation();
  const { text, tone } = useReading(deviceId, valueKey);
  return (
    <Row label={t(`value.${valueKey}`)}>
      <AppText variant="figure" tone={tone}>
        {text}
      </AppText>
    </Row>
  );
}

/** A row for each of `keys` that the device reports, and then the children. */
export function ReadingRows({
  deviceId,
  keys,
  children,
}: PropsWithChildren<{ deviceId: string; keys: ValueKey[] }>) {
  return (
    <RowGroup>
      {useReportedKeys(deviceId, keys).map((key) => (
        <ReadingRow key={key} deviceId={deviceId} valueKey={key} />
      ))}
      {children}
    </RowGroup>
  );
}
