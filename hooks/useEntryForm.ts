import { useEffect, useRef, useState } from 'react';

import { createBlankFields, findResumableDraft, getPrefillKey } from '@/data/journal/formFields';
import type { EntryFields, TastingEntry } from '@/data/journal/types';
import { hasSameFields, validateEntryFields, type EntryErrors } from '@/data/journal/validation';
import { t } from '@/i18n';
import { describeStorageError } from '@/i18n/storageErrors';
import { NEW_DRAFT_KEY_PREFIX } from '@/stores/draftStore';

import { useStores, useToday } from './useStores';

export type EntryFormTarget =
  | { mode: 'edit'; entry: TastingEntry }
  | { mode: 'new'; source: 'journal' | 'style' | 'log_again'; prefill: Partial<EntryFields> };

type FormState = {
  entryId: string;
  /** The values before the user changed anything. A draft exists only while `fields` differs. */
  initialFields: EntryFields;
  fields: EntryFields;
  isDraftRestored: boolean;
  areErrorsVisible: boolean;
  storageError: string | null;
};

export type EntryForm = ReturnType<typeof useEntryForm>;

function createFormState(entryId: string, fields: EntryFields): FormState {
  return {
    entryId,
    initialFields: fields,
    fields,
    isDraftRestored: false,
    areErrorsVisible: false,
    storageError: null,
  };
}

/** A missing value is an error only once the user has tried to save. */
function omitRequiredErrors(errors: EntryErrors): EntryErrors {
  return Object.fromEntries(Object.entries(errors).filter(([, code]) => code !== 'required'));
}

/** The entry form's values, validation, draft and saving. `initialTarget` is read at mount. */
export function useEntryForm(initialTarget: EntryFormTarget) {
  const { journal, draft, stampLanding, services, track } = useStores();
  const today = useToday();
  const [target] = useState(initialTarget);
  const original = target.mode === 'edit' ? target.entry : undefined;
  const prefillKey = target.mode === 'new' ? getPrefillKey(target.prefill) : '';
  /** Stays set after a successful save, so repeated taps save and navigate only once. */
  const submittedEntryIdRef = useRef<string | null>(null);

  const [state, setState] = useState((): FormState => {
    const { drafts } = draft.getState();
    const newDrafts = Object.entries(drafts).flatMap(([key, value]) =>
      key.startsWith(NEW_DRAFT_KEY_PREFIX) ? [value] : [],
    );
    const blankState =
      target.mode === 'edit'
        ? createFormState(target.entry.id, target.entry)
        : createFormState(services.device.createUuid(), {
            ...createBlankFields(today),
            ...target.prefill,
          });
    const savedDraft =
      target.mode === 'edit' ? drafts[target.entry.id] : findResumableDraft(newDrafts, prefillKey);
    return savedDraft ? { ...blankState, ...savedDraft, isDraftRestored: true } : blankState;
  });
  const { entryId, initialFields, fields } = state;
  const draftKey = original ? entryId : NEW_DRAFT_KEY_PREFIX + entryId;
  const errors = validateEntryFields(fields, { today, original });

  useEffect(() => {
    if (target.mode === 'new') track('entry_started', { source: target.source });
  }, [target, track]);

  function patchState(patch: Partial<FormState>) {
    setState((current) => ({ ...current, ...patch }));
  }

  function removeDraft() {
    // A draft that cannot be removed is only offered again, which loses nothing.
    draft
      .getState()
      .discardDraft(draftKey)
      .catch(() => {});
  }

  function updateFields(patch: Partial<EntryFields>) {
    // A late change event would store a draft with the saved `entryId`, and saving that draft as
    // another beer would overwrite the entry.
    if (submittedEntryIdRef.current === entryId) return;
    const nextFields = { ...fields, ...patch };
    setState((current) => ({ ...current, fields: { ...current.fields, ...patch } }));
    // A date alone is not a draft of a new entry: resumed days later, it would misdate a tasting.
    const comparedFields = original ? nextFields : { ...nextFields, date: initialFields.date };
    if (hasSameFields(comparedFields, initialFields)) return removeDraft();
    draft
      .getState()
      .saveDraft(draftKey, { entryId, fields: nextFields, prefillKey })
      .catch(() => patchState({ storageError: t('journal.form.draftFailed') }));
  }

  function discardDraft() {
    removeDraft();
    setState(createFormState(entryId, initialFields));
  }

  /** Resolves to false if validation or storage failed. */
  async function saveEntry(onInvalid: (errors: EntryErrors) => void): Promise<boolean> {
    if (submittedEntryIdRef.current === entryId) return false;
    if (Object.keys(errors).length > 0) {
      patchState({ areErrorsVisible: true });
      onInvalid(errors);
      return false;
    }
    submittedEntryIdRef.current = entryId;
    try {
      const { earnedFamilyIds } = await journal.getState().saveEntry(entryId, fields);
      removeDraft();
      if (earnedFamilyIds[0]) stampLanding.getState().setFamilyId(earnedFamilyIds[0]);
      return true;
    } catch (error) {
      submittedEntryIdRef.current = null;
      patchState({ storageError: describeStorageError(error) });
      return false;
    }
  }

  function startNextEntry() {
    setState(
      createFormState(services.device.createUuid(), {
        ...createBlankFields(fields.date),
        brewery: fields.brewery,
      }),
    );
    track('entry_started', { source: 'add_another' });
  }

  return {
    original,
    fields,
    errors: state.areErrorsVisible ? errors : omitRequiredErrors(errors),
    isDraftRestored: state.isDraftRestored,
    storageError: state.storageError,
    updateFields,
    discardDraft,
    saveEntry,
    startNextEntry,
  };
}
