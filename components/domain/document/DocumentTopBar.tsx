import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconAction } from '@/components/ui/IconAction';
import { topBarStyle } from '@/components/ui/TopBar';
import { Touchable } from '@/components/ui/Touchable';
import { palette, sizes, space, tones } from '@/constants/tokens';
import type { DocumentSession } from '@/lib/document/editing/documentSession';
import type { SaveStatus } from '@/lib/storage/autosave';

const HISTORY_ACTIONS = ['undo', 'redo'] as const;

export interface DocumentTopBarProps {
  session: DocumentSession;
  title: string;
  saveStatus: SaveStatus;
  onLeave: () => void;
  onRename: () => void;
  onExport: () => void;
}

/** The document's title, which a tap renames, with its save status, page number and main actions. */
export const DocumentTopBar = memo(function DocumentTopBar({
  session,
  title,
  saveStatus,
  onLeave,
  onRename,
  onExport,
}: DocumentTopBarProps): ReactNode {
  const { t } = useTranslation(['documents', 'common']);
  const enabledActions = useStore(
    session.editor.stateStore,
    (state) => state.toolbar.enabledActions,
  );
  const { status, view } = useStore(session.stateStore);
  const saveText = t(`common:saveStatus.${saveStatus}`);

  return (
    <View style={topBarStyle}>
      <IconAction icon="chevron-back" label={t('common:back')} onPress={onLeave} />
      <View style={styles.titles}>
        <View style={styles.titleRow}>
          <AppText
            role="heading"
            size="large"
            weight="medium"
            numberOfLines={1}
            style={styles.title}
          >
            {title}
          </AppText>
          <Icon name="create-outline" size="sm" color={palette.muted} />
        </View>
        <AppText
          size="caption"
          color={saveStatus === 'failed' ? tones.danger.accent : palette.muted}
          numberOfLines={1}
        >
          {status === 'ready'
            ? t('status', {
                saveStatus: saveText,
                page: view.pageIndex + 1,
                pageCount: view.pageCount,
              })
            : saveText}
        </AppText>
        <Touchable
          aria-label={t('renameLabel', { title })}
          onPress={onRename}
          style={StyleSheet.absoluteFill}
        />
      </View>
      {HISTORY_ACTIONS.map((name) => (
        <IconAction
          key={name}
          icon={`arrow-${name}-outline`}
          label={t(`common:${name}`)}
          isDisabled={!enabledActions.includes(name)}
          onPress={() => session.editDocument({ name })}
        />
      ))}
      <IconAction icon="share-outline" label={t('export')} onPress={onExport} />
    </View>
  );
});

const styles = StyleSheet.create({
  titles: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginRight: space.xs,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  title: { flexShrink: 1 },
});
