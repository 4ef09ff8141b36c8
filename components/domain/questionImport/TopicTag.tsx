import { useCallback, type ReactNode } from 'react';

import { Tag } from '@/components/ui/Tag';
import { useDatabaseQuery } from '@/hooks/storage/useDatabaseQuery';
import { readNodePath } from '@/lib/storage/syllabusRepository';

export interface TopicTagProps {
  nodeId: string;
}

/** The name of a syllabus node. */
export function TopicTag({ nodeId }: TopicTagProps): ReactNode {
  const pathQuery = useDatabaseQuery(
    useCallback((reader) => readNodePath(reader, nodeId), [nodeId]),
  );
  const node = pathQuery.status === 'ready' ? pathQuery.value.at(-1) : undefined;
  return node?.id === nodeId && <Tag tone="syllabus" icon="library-outline" label={node.name} />;
}
