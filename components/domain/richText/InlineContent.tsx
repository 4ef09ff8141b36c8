import { useMemo, type ReactNode } from 'react';

import { collectFlowItems, type FlowItem } from '@/lib/richText/flowItems';
import type { RichTextNode } from '@/lib/richText/types';

import { SerifText } from './SerifText';
import { isScriptMark, type TextAppearance } from './textStyles';
import { WordFlow } from './WordFlow';

export interface InlineContentProps {
  node: RichTextNode;
  appearance: TextAppearance;
  numberOfLines?: number;
}

function needsOwnView(item: FlowItem): boolean {
  return item.type === 'equation' || (item.type === 'text' && item.marks.some(isScriptMark));
}

/** The text and equations of `node` as running lines. Plain text takes a single native view. */
export function InlineContent({ node, appearance, numberOfLines }: InlineContentProps): ReactNode {
  const items = useMemo(() => collectFlowItems(node), [node]);

  if (items.length === 0) return null;
  if (items.some(needsOwnView)) {
    return <WordFlow items={items} appearance={appearance} numberOfLines={numberOfLines} />;
  }
  return (
    <SerifText appearance={appearance} numberOfLines={numberOfLines}>
      {items.map((item, index) => {
        if (item.type !== 'text') return '\n';
        if (item.marks.length === 0) return item.text;
        return (
          <SerifText key={index} appearance={appearance} marks={item.marks}>
            {item.text}
          </SerifText>
        );
      })}
    </SerifText>
  );
}
