/** Runs the page editor in a bare page, behind its real bridge. See `bundlePageEditor.ts`. */
import { PAGE_EDITOR_CSS } from '@/components/dom/document/pageStyles';

import { PageEditorHarness } from './pageEditorHarness';

declare global {
  interface Window {
    pageEditor: PageEditorHarness;
  }
}

document.head.insertAdjacentHTML(
  'beforeend',
  `<meta name="viewport" content="width=device-width,user-scalable=no"><style>${PAGE_EDITOR_CSS}</style>`,
);
const viewport = document.body.appendChild(document.createElement('div'));
viewport.className = 'page-viewport';
viewport.style.maxWidth = '390px';
window.pageEditor = new PageEditorHarness(viewport);
