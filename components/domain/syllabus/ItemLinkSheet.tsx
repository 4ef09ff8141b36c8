import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AsyncContent } from '@/components/ui/AsyncContent';
import { Icon } from '@/components/ui/Icon';
import { Illustration } from '@/components/ui/Illustration';
import { MessageView } from '@/components/ui/MessageView';
import { SearchableList } from '@/components/ui/SearchableList';
import { space, tones } from '@/constants/tokens';
import { useServices } from '@/hooks/app/useServices';
import { useDatabaseQuery } from '@/hooks/storage/useDatabaseQuery';
import { useTransactionAction } from '@/hooks/storage/useTransactionAction';
import {
  deleteLink,
  insertLink,
  listLinkableItems,
  type LinkedItem,
} from '@/lib/storage/syllabusLinkRepository';
import { createTextMatcher } from '@/lib/storage/textSearch';

import { ChoiceRow } from './ChoiceRow';
import { describeItem, getItemName, getTargetKey, ITEM_ICONS } from './linkedItemLabels';
import { LinkOverlay } from './LinkOverlay';

function searchItems(items: LinkedItem[], query: string): LinkedItem[] {
  const isMatch = createTextMatcher(query);
  return items.filter((item) => isMatch(getItemName(item)));
}

export interface ItemLinkSheetProps {
  nodeId: string;
  linkedItems: LinkedItem[];
  onClose: () => void;
}

/** Links papers and documents to `nodeId`, saving each tick at once. Open while mounted. */
export function ItemLinkSheet({ nodeId, linkedItems, onClose }: ItemLinkSheetProps): ReactNode {
  const { t } = useTranslation('syllabus');
  const { getCurrentTime } = useServices();
  const itemsQuery = useDatabaseQuery(listLinkableItems);
  const linkedKeys = linkedItems.map(getTargetKey);
  const isLinked = (item: LinkedItem): boolean => linkedKeys.includes(getTargetKey(item));
  const toggleLink = useTransactionAction((transaction, item: LinkedItem) =>
    (isLinked(item) ? deleteLink : insertLink)(transaction, nodeId, item),
  );

  function renderItems(items: LinkedItem[]): ReactNode {
    if (items.length === 0) {
      return (
        <MessageView
          illustration={<Illustration icon="link-outline" />}
          title={t('detail.nothingToLinkTitle')}
          message={t('detail.nothingToLinkMessage')}
        />
      );
    }
    return (
      <SearchableList
        searchLabel={t('detail.searchItems')}
        searchItems={(query) => searchItems(items, query)}
        keyExtractor={getTargetKey}
        ItemSeparatorComponent={null}
        renderItem={({ item }) => (
          <ChoiceRow
            leading={
              <View style={styles.icon}>
                <Icon name={ITEM_ICONS[item.targetKind]} size="lg" color={tones.syllabus.accent} />
              </View>
            }
            text={getItemName(item)}
            caption={describeItem(item, getCurrentTime())}
            role="checkbox"
            isSelected={isLinked(item)}
            onPress={() => toggleLink.run(item)}
          />
        )}
      />
    );
  }

  return (
    <LinkOverlay title={t('detail.linkTitle')} linkCount={linkedItems.length} onClose={onClose}>
      <AsyncContent source={itemsQuery}>{renderItems}</AsyncContent>
    </LinkOverlay>
  );
}

const styles = StyleSheet.create({
  icon: { justifyContent: 'center', paddingHorizontal: space.md },
});
