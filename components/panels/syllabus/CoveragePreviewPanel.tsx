import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listNamedChoices } from '@/components/domain/planner/namedChoices';
import { ExportPreview } from '@/components/domain/preview/ExportPreview';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { space } from '@/constants/tokens';
import { useServices } from '@/hooks/app/useServices';
import { useDatabaseQuery } from '@/hooks/storage/useDatabaseQuery';
import { useWorkspace } from '@/hooks/storage/useWorkspace';
import { formatLocalDate } from '@/lib/common/dates';
import { readProgressSource } from '@/lib/storage/progressRepository';
import { listRootNodes } from '@/lib/storage/syllabusRepository';
import { buildCoverageDocument } from '@/lib/syllabus/coverageDocument';

/** Previews and exports the coverage report of one class or of all. */
export function CoveragePreviewPanel(): ReactNode {
  const { t } = useTranslation('syllabus');
  const { getCurrentTime } = useServices();
  const { database } = useWorkspace();
  const [rootId, setRootId] = useState<string | null>(null);
  const rootsQuery = useDatabaseQuery(listRootNodes);
  const buildDocument = useCallback(
    async () =>
      buildCoverageDocument(
        await readProgressSource(database),
        rootId,
        formatLocalDate(getCurrentTime()),
      ),
    [database, rootId, getCurrentTime],
  );

  const controls = rootsQuery.status === 'ready' && rootsQuery.value.length > 1 && (
    <View style={styles.controls}>
      <ChipGroup<string | null>
        layout="scroll"
        label={t('levels.class')}
        choices={[
          { value: null, label: t('coverage.allClasses') },
          ...listNamedChoices(rootsQuery.value),
        ]}
        value={rootId}
        onChange={setRootId}
      />
    </View>
  );

  return <ExportPreview tone="syllabus" buildDocument={buildDocument} controls={controls} />;
}

const styles = StyleSheet.create({
  controls: { paddingBottom: space.sm },
});
