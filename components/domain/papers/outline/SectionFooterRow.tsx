import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { palette, radii, space } from '@/constants/tokens';
import { openNewQuestion } from '@/hooks/papers/paperNavigation';
import type { PaperEditor } from '@/hooks/papers/usePaperEditor';
import type { Section } from '@/lib/paper/paper';
import { describeSectionProgress } from '@/lib/paper/screenLabels';

import { cardSegmentStyle } from './OutlineRowFrame';

export interface SectionFooterRowProps extends Pick<PaperEditor, 'openSheet'> {
  paperId: string;
  section: Section;
  name: string;
}

/** The bottom of a section's card, with the buttons that add questions to it. */
export const SectionFooterRow = memo(function SectionFooterRow({
  paperId,
  section,
  name,
  openSheet,
}: SectionFooterRowProps): ReactNode {
  const { t } = useTranslation(['papers', 'questionImport']);
  const sectionId = section.id;
  const buttonProps = { variant: 'tinted', isCompact: true, style: styles.button } as const;
  const hint = describeSectionProgress(section);

  return (
    <View style={styles.footer}>
      {hint !== null && (
        <View style={styles.hint}>
          <AppText size="caption" color={palette.muted} align="center">
            {hint}
          </AppText>
        </View>
      )}
      <View style={styles.buttons}>
        <ActionButton
          {...buttonProps}
          icon="add"
          label={t('editor.addQuestion')}
          accessibilityLabel={t('editor.addQuestionTo', { name })}
          onPress={() => openNewQuestion(paperId, sectionId)}
        />
        <ActionButton
          {...buttonProps}
          icon="albums-outline"
          label={t('editor.fromBank')}
          accessibilityLabel={t('editor.fromBankTo', { name })}
          onPress={() => openSheet({ kind: 'bankPicker', sectionId })}
        />
      </View>
      <ActionButton
        variant="text"
        isCompact
        icon="flash-outline"
        label={t('questionImport:title')}
        accessibilityLabel={t('questionImport:addTo', { name })}
        onPress={() => openSheet({ kind: 'questionImport', sectionId })}
        style={styles.textButton}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  footer: {
    ...cardSegmentStyle,
    gap: space.md,
    marginBottom: space.md,
    padding: space.md,
    paddingTop: space.xxs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.lg,
    borderBottomRightRadius: radii.lg,
  },
  hint: { padding: space.md, borderRadius: radii.md, backgroundColor: palette.background },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
  textButton: { marginVertical: -space.sm },
});
