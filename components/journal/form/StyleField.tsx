import { useState } from 'react';

import { StylePickerSheet } from '@/components/styles/StylePickerSheet';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { findStyle } from '@/data/catalog';
import { matchStyleName } from '@/data/search/matchStyleName';
import type { EntryForm } from '@/hooks/useEntryForm';
import { t } from '@/i18n';

export function StyleField({ form: { fields, updateFields } }: { form: EntryForm }) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectedStyle = findStyle(fields.styleId);
  const suggestedStyle =
    selectedStyle || fields.beerName === '' ? undefined : matchStyleName(fields.beerName);

  return (
    <Field label={t('journal.form.style')}>
      <ChipGroup>
        {selectedStyle && (
          <Chip
            label={selectedStyle.name}
            aria-label={t('journal.form.removeStyle', { name: selectedStyle.name })}
            trailingIcon="close"
            isSelected
            testID="entry-style"
            onPress={() => updateFields({ styleId: null })}
          />
        )}
        {suggestedStyle && (
          <Chip
            label={t('journal.form.suggestedStyle', { name: suggestedStyle.name })}
            trailingIcon="add"
            testID="style-suggestion"
            onPress={() => updateFields({ styleId: suggestedStyle.id })}
          />
        )}
        <Chip
          label={t(selectedStyle ? 'journal.form.changeStyle' : 'journal.form.chooseStyle')}
          testID="choose-style"
          onPress={() => setIsPickerOpen(true)}
        />
      </ChipGroup>
      {isPickerOpen && (
        <StylePickerSheet
          onSelect={(styleId) => updateFields({ styleId })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
