import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { FigureStudio } from '@/components/domain/figure/FigureStudio';
import { EquationEditor } from '@/components/domain/math/EquationEditor';
import { TextScanner } from '@/components/domain/ocr/TextScanner';
import { PicturePicker } from '@/components/domain/picture/PicturePicker';
import type { EmbeddedNode } from '@/lib/editor/bridge';
import type { EditorSession } from '@/lib/editor/editorSession';

export interface InsertToolOverlayProps {
  session: EditorSession;
  maxImageWidthPt: number;
}

/** The open insert tool of `session`. Its result replaces the selection. */
export function InsertToolOverlay({ session, maxImageWidthPt }: InsertToolOverlayProps): ReactNode {
  const tool = useStore(session.stateStore, (state) => state.tool);

  function insertNode(node: EmbeddedNode): void {
    session.closeTool({ type: 'insertNode', node });
  }

  switch (tool?.name) {
    case undefined:
      return null;
    case 'equation':
      return (
        <EquationEditor
          initialEquation={tool.node?.type === 'equation' ? tool.node.attrs : null}
          onSubmit={(attrs) => insertNode({ type: 'equation', attrs })}
          onClose={() => session.closeTool({ type: 'runAction', action: 'collapseSelection' })}
        />
      );
    case 'figure':
      // Closing leaves a tapped figure selected, so the toolbar offers to remove it.
      return (
        <FigureStudio
          initialFigure={tool.node?.type === 'figure' ? tool.node.attrs : null}
          maxWidthPt={maxImageWidthPt}
          onSubmit={(attrs) => insertNode({ type: 'figure', attrs })}
          onClose={() => session.closeTool()}
        />
      );
    case 'picture':
      return (
        <PicturePicker
          maxWidthPt={maxImageWidthPt}
          onSubmit={(attrs) => insertNode({ type: 'picture', attrs })}
          onClose={() => session.closeTool()}
        />
      );
    case 'ocr':
      return (
        <TextScanner
          onSubmit={(text) => session.closeTool({ type: 'insertText', text })}
          onClose={() => session.closeTool()}
        />
      );
  }
}
