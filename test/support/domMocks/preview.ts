import type { PreviewBridge, PreviewCommand } from '@/lib/pagination/previewBridge';

/**
 * Speaks the preview's bridge through JSON. It shows and prints the document's plain text, starts
 * a page at each page break, and gives every character a width of 6 pt.
 */
jest.mock('@/components/dom/preview/PreviewDom', () => {
  const { createElement, useEffect, useState } = jest.requireActual('react');
  const { Text } = jest.requireActual('react-native');
  const { findNodes, getPlainText } = jest.requireActual('@/lib/richText/traversal');
  const serialize = (value: unknown) => JSON.parse(JSON.stringify(value));

  function PreviewDom({ takeCommand, onEvent, dom }: PreviewBridge & { dom: object }) {
    const [text, setText] = useState('');

    useEffect(() => {
      let isMounted = true;
      let shownLayout = { layoutId: -1, text: '' };

      function runCommand(command: PreviewCommand) {
        if (command.type === 'measureWidths') {
          return command.lines.map((line) => line.map(getPlainText).join('').length * 6);
        }
        if (command.type === 'createPrintHtml') {
          if (command.layoutId !== shownLayout.layoutId) throw new Error('The layout was replaced');
          return shownLayout.text;
        }
        shownLayout = { layoutId: command.layoutId, text: getPlainText(command.printable.body) };
        setText(shownLayout.text);
        return { pageCount: findNodes(command.printable.body, 'pageBreak').length + 1 };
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
