import { writeDraft } from '@sunberth/core/parameters/field';
import type { FieldReview, Problem } from '@sunberth/core/parameters/review';
import type { Drafts, RawValues } from '@sunberth/core/parameters/values';
import type { Setting } from '@sunberth/core/profiles/settings';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';

export type SettingTexts = ReturnType<typeof useSettingTexts>;

/** Settings in the owner's language, and in true units for this system voltage. */
export function useSettingTexts(systemV: number) {
  const { t } = useTranslation(['parameters', 'common']);
  const format = useFormat();

  const label = ({ key }: Setting) => t(`setting.${key}.label`);
  const unit = (setting: Setting) => (setting.unit === 'd' ? t('days') : setting.unit);
  const draft = (setting: Setting, raw: number) =>
    writeDraft(setting, raw, systemV, format.number(0, 1).charAt(1));

  function value(setting: Setting, raw: number) {
    if (!setting.options) return format.join({ number: draft(setting, raw), unit: unit(setting) });
    const key = setting.options.find((option) => option.raw === raw)?.key;
    return t(`option.${key ?? ''}`, { defaultValue: t('option.unlisted', { raw }), raw });
  }

  const drafts = (settings: Setting[], values: RawValues): Drafts =>
    Object.fromEntries(
      settings.flatMap((setting) => {
        const raw = values[setting.key];
        const text = raw !== undefined && draft(setting, raw);
        return text ? [[setting.key, text] as const] : [];
      }),
    );

  function limits({ setting, range }: FieldReview) {
    const [min, max] = [draft(setting, range.min), draft(setting, range.max)];
    return { min, max, unit: unit(setting) };
  }

  function range(field: FieldReview) {
    const { min, max, unit } = limits(field);
    return format.join({ number: `${min}–${max}`, unit });
  }

  function problem(field: FieldReview, found: Problem) {
    const { setting } = field;
    if ('other' in found) {
      const { kind, other, raw } = found;
      return t(`problem.${kind}`, { other: label(other), value: value(other, raw) });
    }
    if (found.kind === 'lithium') {
      const reason = setting.key === 'tempCompensation' ? 'noCompensation' : 'noEqualising';
      return t(`problem.${reason}`, { value: value(setting, found.raw) });
    }
    const allowed = t('common:number.allowed', limits(field));
    if (found.kind === 'range') return allowed;
    if (found.kind !== 'step') return t(`common:number.${found.kind}`);
    return t('problem.step', { allowed, step: value(setting, setting.step) });
  }

  return { label, unit, value, draft, drafts, range, problem };
}
