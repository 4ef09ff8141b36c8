/** On a phone a native toolbar never takes the focus from a WebView's editor. In a browser it would. */
export function preserveEditorFocus(): void {
  document.addEventListener('mousedown', (event) => {
    const isOnToolbar = event.target instanceof Element && event.target.closest('[role=toolbar]');
    if (isOnToolbar && !(event.target instanceof HTMLInputElement)) event.preventDefault();
  });
}
