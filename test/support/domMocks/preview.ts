import type { PreviewBridge, PreviewCommand } from '@/lib/pagination/previewBridge';
import type { RichTextAssets } from '@/lib/richText/assets';

/**
 * Speaks the preview's bridge through JSON. It shows the document's plain text, prints that text
 * and the artwork, starts a page at each page break, and gives every character a width of 6 pt.
 */
jest.mock('@/components/dom/preview/PreviewDom', () => {
  const { createElement, useEffect, useState } = jest.requireActual('react');
  const { Text } = jest.requireActual('react-native');
  const { findNodes, getPlainText } = jest.requireActual('@/lib/richText/traversal');
  const serialize = (value: unknown) => JSON.parse(JSON.stringify(value));

  function buildArtworkHtml({ equations, images }: RichTextAssets) {
    return [
      ...Object.values(equations).map((equation) =>
        equation.status === 'rendered' ? equation.svg : '',
      ),
      ...Object.values(images).map((image) =>
        image.status === 'loaded'
          ? `<img src="data:${image.mimeType};base64,${image.base64}">`
          : '',
      ),
    ].join('');
  }

  function PreviewDom({ takeCommand, onEvent, dom }: PreviewBridge & { dom: object }) {
    const [text, setText] = useState('');

    useEffect(() => {
      let isMounted = true;
      let shownLayout = { layoutId: -1, html: '' };

      function runCommand(command: PreviewCommand) {
        if (command.type === 'measureWidths') {
          return command.lines.map((line) => line.map(getPlainText).join('').length * 6);
        }
        if (command.type === 'createPrintHtml') {
          if (command.layoutId !== shownLayout.layoutId) throw new Error('The layout was replaced');
          return shownLayout.html;
        }
        const plainText = getPlainText(command.printable.body);
        shownLayout = {
          layoutId: command.layoutId,
          html: plainText + buildArtworkHtml(command.assets),
        };
        setText(plainText);
        return {
          pageCount: findNodes(command.printable.body, 'pageBreak').length + 1,
          columnStartIndexes: [],
        };
      }

      async function runCommands() {
        await onEvent({ type: 'ready' });
        while (isMounted) {
          const command = serialize(await takeCommand());
          try {
            await onEvent({ type: 'commandSucceeded', result: serialize(runCommand(command)) });
          } catch (error) {
            await onEvent({ type: 'commandFailed', message: String(error) });
          }
        }
      }

      void runCommands();
      return () => {
        isMounted = false;
      };
    }, [takeCommand, onEvent]);

    return createElement(Text, { ...dom, testID: 'preview-pages' }, text);
  }

  return { __esModule: true, default: PreviewDom };
});
