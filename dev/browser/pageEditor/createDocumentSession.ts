import { BODY_FIELD_ID } from '@/lib/document/editing/documentBridge';
import { DocumentSession } from '@/lib/document/editing/documentSession';
import { EditorSession } from '@/lib/editor/editorSession';
import type { PrintableDocument } from '@/lib/page/printableDocument';
import type { RichTextAssets } from '@/lib/richText/assets';

/** Creates the native end of the page editor without React. It saves each edit into `printable`. */
export function createDocumentSession(
  printable: PrintableDocument,
  assets: RichTextAssets = { equations: {}, images: {} },
): DocumentSession {
  const editor = new EditorSession({
    onFieldChange: (_fieldId, body) => (printable.body = body),
    onSelectionChange: () => undefined,
    loadAssets: async () => assets,
    onError(error) {
      throw error;
    },
  });
  editor.setFields([{ id: BODY_FIELD_ID, kind: 'document', content: printable.body }]);
  return new DocumentSession(editor, {
    getSettings: () => printable,
    onSettingsChange: (settings) => Object.assign(printable, settings),
  });
}
