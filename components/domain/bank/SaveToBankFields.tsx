import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { space } from '@/constants/tokens';
import type { SaveToBankState } from '@/hooks/bank/useSaveToBank';

import { BankLabelFields } from './BankLabelFields';

export interface SaveToBankFieldsProps {
  /** From `useSaveToBank`, called in a component that stays mounted while the form is open. */
  state: SaveToBankState;
}

/** The question form's "Save to bank" toggle with topic and tags, or the existing entry's status. */
export function SaveToBankFields({ state }: SaveToBankFieldsProps): ReactNode {
  const { t } = useTranslation('bank');
  const buttonProps = { variant: 'tinted', isCompact: true, style: styles.button } as const;

  switch (state.status) {
    case 'loading':
      return null;
    case 'identical':
      return (
        <NoticeBanner tone="success" icon="checkmark-circle" message={t('saveOne.identical')} />
      );
    case 'different':
      return (
        <View style={styles.fields}>
          <NoticeBanner tone="neutral" icon="albums-outline" message={t('saveOne.different')} />
          <View style={styles.buttons}>
            <ActionButton
              {...buttonProps}
              label={t('saveOne.update')}
              onPress={state.updateEntry}
            />
            <ActionButton
              {...buttonProps}
              label={t('saveOne.saveAsNew')}
              onPress={state.saveAsNewEntry}
            />
          </View>
        </View>
      );
    case 'absent':
      return (
        <View style={styles.fields}>
          <SwitchRow
            label={t('saveOne.toggle')}
            description={t('saveOne.toggleHint')}
            value={state.isEnabled}
            onChange={state.setIsEnabled}
          />
          {state.isEnabled && <BankLabelFields labels={state.labels} onChange={state.setLabels} />}
        </View>
      );
  }
}

const styles = StyleSheet.create({
  fields: { gap: space.md },
  buttons: { flexDirection: 'row', gap: space.sm },
  button: { flex: 1 },
});
