import { parseDecimal } from '@sunberth/core/decimal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useFormat } from '../../hooks/useFormat';
import type { BankSettings } from '../../services/rigs/rigsService';
import { NumberRow } from '../ui/NumberRow';
import { RowGroup } from '../ui/RowGroup';

const FIELDS = {
  reservePct: { unit: '%', min: 0, max: 90 },
  capacityAh: { unit: 'Ah', min: 1, max: 9999 },
};

interface Props {
  groupId: string;
  bank: BankSettings;
}

function BankRow({ groupId, bank, field }: Props & { field: keyof typeof FIELDS }) {
  const { t } = useTranslation(['rig', 'common']);
  const { rigs } = useServices();
  const format = useFormat();
  const [typed, setTyped] = useState<{ text: string; error?: string }>();
  const limits = FIELDS[field];
  const value = bank[field];
  const inForce = value?.toLocaleString(format.locale, {
    useGrouping: false,
    maximumFractionDigits: 1,
  });

  /** Saved as it is typed. An empty field goes back to the default, or to what the device reports. */
  function type(text: string) {
    const parsed = parseDecimal(text, limits.unit);
    if (parsed === 'notANumber' || parsed === 'ambiguous') {
      return setTyped({ text, error: t(`common:number.${parsed}`) });
    }
    if (parsed !== 'empty' && (parsed < limits.min || parsed > limits.max)) {
      return setTyped({ text, error: t('common:number.allowed', limits) });
    }
    setTyped({ text });
    rigs.setBank(groupId, { [field]: parsed === 'empty' ? undefined : parsed });
  }

  return (
    <NumberRow
      label={t(`bank.${field}`)}
      hint={t(`bank.${field}Hint`)}
      unit={limits.unit}
      value={typed?.text ?? inForce ?? ''}
      error={typed?.error}
      onChangeText={type}
      onBlur={() => !typed?.error && setTyped(undefined)}
    />
  );
}

export function BankRows(props: Props) {
  return (
    <RowGroup>
      <BankRow field="reservePct" {...props} />
      <BankRow field="capacityAh" {...props} />
    </RowGroup>
  );
}
