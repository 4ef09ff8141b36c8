import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { DiscardGuard } from '@/components/domain/planner/DiscardGuard';
import { ActionButton } from '@/components/ui/ActionButton';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { NumberField } from '@/components/ui/NumberField';
import { TextField } from '@/components/ui/TextField';
import { space } from '@/constants/tokens';
import { useAsyncAction } from '@/hooks/app/useAsyncAction';
import { useFormDraft } from '@/hooks/storage/useFormDraft';
import type { Transaction } from '@/lib/storage/database';
import {
  MAX_PLANNED_PERIODS,
  type NodeFields,
  type SyllabusLevel,
} from '@/lib/syllabus/syllabusNode';

export interface NodeFormSheetProps {
  /** `add` also offers to save and start on another node. */
  mode: 'add' | 'edit';
  draftKey: string;
  initialFields: NodeFields;
  levels: SyllabusLevel[];
  focusedField?: 'name' | 'plannedPeriods';
  writeFields: (transaction: Transaction, fields: NodeFields) => Promise<unknown>;
  onClose: () => void;
}

/** The name, level and planned periods of a syllabus node. Open while mounted. */
export function NodeFormSheet({
  mode,
  draftKey,
  initialFields,
  levels,
  focusedField = 'name',
  writeFields,
  onClose,
}: NodeFormSheetProps): ReactNode {
  const { t } = useTranslation(['syllabus', 'common']);
  const nameInputRef = useRef<TextInput>(null);
  const draft = useFormDraft(draftKey, initialFields);
  const { value: fields, setValue: setFields } = draft;
  const [isPeriodCountValid, setIsPeriodCountValid] = useState(true);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [addedName, setAddedName] = useState<string>();
  const name = fields.name.trim();
  // After "Save and add another", an untouched form has nothing to save and nothing to correct.
  const isFinished = addedName !== undefined && name === '' && fields.plannedPeriods === 0;

  const submitForm = useAsyncAction(async (onSaved: () => void) => {
    if (isFinished) return onSaved();
    setWasSubmitted(true);
    if (name === '' || !isPeriodCountValid) return;
    await draft.save((transaction) => writeFields(transaction, { ...fields, name }));
    setAddedName(name);
    onSaved();
  });

  function resetForm(): void {
    setWasSubmitted(false);
    setFields({ ...initialFields, level: fields.level });
    nameInputRef.current?.focus();
  }

  const footer = (
    <View style={styles.actions}>
      {mode === 'add' && (
        <ActionButton
          label={t('form.addAnother')}
          variant="tinted"
          onPress={() => submitForm.run(resetForm)}
          style={styles.action}
        />
      )}
      <ActionButton
        label={t('common:save')}
        onPress={() => submitForm.run(onClose)}
        style={styles.action}
      />
    </View>
  );

  return (
    <DiscardGuard draft={draft} onClose={onClose}>
      {(requestClose) => (
        <BottomSheet
          title={t(`${mode}Level.${fields.level}`)}
          onClose={requestClose}
          footer={footer}
        >
          <TextField
            ref={nameInputRef}
            label={t('form.name')}
            placeholder={t(`namePlaceholders.${fields.level}`)}
            autoFocus={focusedField === 'name'}
            returnKeyType="done"
            value={fields.name}
            onChangeText={(text) => setFields({ ...fields, name: text })}
            error={wasSubmitted && name === '' ? t('form.nameRequired') : undefined}
            hint={addedName && t('form.added', { name: addedName })}
          />
          <NumberField
            label={t('form.plannedPeriods')}
            hint={fields.level === 'topic' ? undefined : t('form.plannedPeriodsHint')}
            value={fields.plannedPeriods || null}
            autoFocus={focusedField === 'plannedPeriods'}
            minimum={0}
            maximum={MAX_PLANNED_PERIODS}
            isInteger
            onChange={(plannedPeriods) => setFields({ ...fields, plannedPeriods })}
            onClear={() => setFields({ ...fields, plannedPeriods: 0 })}
            onValidityChange={setIsPeriodCountValid}
          />
          {levels.length > 1 && (
            <ChipGroup
              label={t('form.level')}
              choices={levels.map((value) => ({ value, label: t(`levels.${value}`) }))}
              value={fields.level}
              onChange={(level) => setFields({ ...fields, level })}
            />
          )}
        </BottomSheet>
      )}
    </DiscardGuard>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: space.sm },
  action: { flexGrow: 1, flexShrink: 1 },
});
