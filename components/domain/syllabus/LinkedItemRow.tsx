import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconAction } from '@/components/ui/IconAction';
import { ListRow } from '@/components/ui/ListRow';
import { palette, space } from '@/constants/tokens';
import { showUndoToast } from '@/hooks/app/toastStore';
import { useServices } from '@/hooks/app/useServices';
import { useTransactionAction } from '@/hooks/storage/useTransactionAction';
import { useWorkspace } from '@/hooks/storage/useWorkspace';
import { deleteLink, insertLink, type LinkedItem } from '@/lib/storage/syllabusLinkRepository';

import { describeItem, getItemName, ITEM_ICONS } from './linkedItemLabels';

const ROUTE_PREFIXES = {
  paper: '/papers/',
  document: '/documents/',
  resource: '/reader?resourceId=',
};

export interface LinkedItemRowProps {
  nodeId: string;
  item: LinkedItem;
}

/** A paper, document or file that is linked to `nodeId`. It opens on a tap, and can be unlinked. */
export function LinkedItemRow({ nodeId, item }: LinkedItemRowProps): ReactNode {
  const { t } = useTranslation('syllabus');
  const { getCurrentTime } = useServices();
  const { database } = useWorkspace();
  const name = getItemName(item);
  const unlinkItem = useTransactionAction(
    (transaction) => deleteLink(transaction, nodeId, item),
    () =>
      showUndoToast(t('detail.unlinked', { name }), () =>
        database.runTransaction((transaction) => insertLink(transaction, nodeId, item)),
      ),
  );

  return (
    <View style={styles.row}>
      <View style={styles.item}>
        <ListRow
          icon={ITEM_ICONS[item.targetKind]}
          label={name}
          description={describeItem(item, getCurrentTime())}
          onPress={() => router.navigate(ROUTE_PREFIXES[item.targetKind] + item.targetId)}
        />
      </View>
      <IconAction
        icon="close-circle-outline"
        size="md"
        color={palette.muted}
        label={t('detail.unlink', { name })}
        onPress={unlinkItem.run}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -space.md },
  item: { flex: 1 },
});
