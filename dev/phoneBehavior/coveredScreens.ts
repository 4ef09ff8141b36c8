/**
 * A covered screen keeps its layout on a phone. The web stack gives it `display: none`, under which
 * FlashList measures rows of zero height and mounts all of them.
 */
export function preserveCoveredScreenLayout(): void {
  const style = document.createElement('style');
  style.textContent = `
    [aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }`;
  document.head.append(style);
}
