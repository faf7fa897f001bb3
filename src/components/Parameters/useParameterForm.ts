import { isLithium } from '@sunberth/core/parameters/chemistry';
import { reviewDrafts, withoutEqualising, type Review } from '@sunberth/core/parameters/review';
import type { FileRefusal } from '@sunberth/core/parameters/settingsFile';
import { unsavedDrafts } from '@sunberth/core/parameters/unsavedDrafts';
import type { Drafts, RawValues } from '@sunberth/core/parameters/values';
import type { SettingKey } from '@sunberth/core/profiles/settings';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import { useUnit } from '../../hooks/useDevice';
import type { SaveResult } from '../../services/parameters/parametersService';
import { useSettingTexts, type SettingTexts } from './useSettingTexts';

type Step =
  /** A field's error waits until the owner has finished typing in it. */
  | { name: 'editing'; typingIn?: SettingKey }
  | { name: 'invalid' | 'confirming' | 'nothingToChange' }
  | { name: 'replacing'; values: RawValues }
  | { name: 'fileRefused'; refusal: FileRefusal }
  /** A save replaces or drops the reading, so its dialogs keep what was confirmed. */
  | { name: 'saving'; review: Review; texts: SettingTexts }
  | { name: 'notSaved'; result: SaveResult; texts: SettingTexts }
  | { name: 'saved'; count: number };

export type ParameterForm = ReturnType<typeof useParameterForm>;

/** The form's state. What was typed stays through a lost link and a failed save. */
export function useParameterForm(deviceId: string) {
  const { parameters } = useServices();
  const unit = useUnit(deviceId);
  const state = useStore(parameters.store, (devices) => devices[deviceId]) ?? {};
  const [drafts, setDrafts] = useState<Drafts>({});
  const [step, setStep] = useState<Step>({ name: 'editing' });
  const [answeredV, answerSystemV] = useState<number>();
  useEffect(() => void parameters.load(deviceId), [parameters, deviceId, unit]);

  const { reading, chemistry, undo = {} } = state;
  const knownV = reading?.systemV ?? answeredV;
  // Until the system voltage is known there are no settings to show, so 12 converts nothing.
  const settings = reading && knownV ? reading.settings : [];
  const systemV = knownV ?? 12;
  const texts = useSettingTexts(systemV);
  const reviewOf = (typed: Drafts) => reviewDrafts(settings, typed, { systemV, chemistry });
  const review = reviewOf(drafts);

  function submit({ edited, valid } = review) {
    setStep({ name: !edited ? 'nothingToChange' : valid ? 'confirming' : 'invalid' });
  }

  function replace(values: RawValues) {
    const filled = texts.drafts(settings, values);
    setDrafts(filled);
    submit(reviewOf(filled));
  }

  async function save() {
    if (!reading || !review.valid) return submit();
    setStep({ name: 'saving', review, texts });
    const result = await parameters.save(deviceId, reading, review.target);
    if (typeof result === 'string') return setStep({ name: 'notSaved', result, texts });

    const wanted = { ...drafts, ...texts.drafts(settings, review.target) };
    setDrafts(result.reading ? unsavedDrafts(result.reading.settings, wanted, systemV) : wanted);
    setStep(
      result.outcomes.every(({ status }) => status === 'saved')
        ? { name: 'saved', count: result.outcomes.length }
        : { name: 'notSaved', result, texts },
    );
  }

  return {
    ...state,
    deviceId,
    settings,
    systemV,
    texts,
    drafts,
    review,
    step,
    setStep,
    editable: state.freshness === 'fresh' && settings.length > 0,
    unsaved: settings.length > 0 ? review.edited : Object.keys(drafts).length > 0,
    undo: review.asksChemistry && isLithium(chemistry) ? withoutEqualising(undo) : undo,
    answerSystemV,
    edit: (key: SettingKey, draft: string) => {
      setDrafts((others) => ({ ...others, [key]: draft }));
      setStep({ name: 'editing', typingIn: key });
    },
    leaveField: () => setStep((now) => (now.name === 'editing' ? { name: 'editing' } : now)),
    resume: () => setStep({ name: 'editing' }),
    submit: () => submit(),
    /** Undo and files fill the form, and so pass the same checks and confirmation as typing. */
    propose: (values: RawValues) =>
      review.edited ? setStep({ name: 'replacing', values }) : replace(values),
    replace,
    save: () => void save(),
  };
}
