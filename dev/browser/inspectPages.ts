/** Runs in the browser: checks the printed pages in the DOM against what the browser draws. */

export interface PageInspection {
  /** The text of every line, in document order. */
  text: string;
  /** Descriptions of lines that overflow, overlap or leave the page. */
  faults: string[];
}

const TOLERANCE = 1.5;

/** Measures the content of `line` with its size left free, without a final hanging space. */
function measureNaturalSize(line: HTMLElement): DOMRect {
  const copy = line.cloneNode(true) as HTMLElement;
  copy.querySelector('.print-gutter')?.remove();
  copy.innerHTML = copy.innerHTML.replace(
    /(?: |<\/?(?:strong|em|u|sub|sup)>|<\/div>)+$/,
    (ending) => ending.replaceAll(' ', ''),
  );
  Object.assign(copy.style, {
    width: 'max-content',
    height: 'auto',
    minHeight: line.style.lineHeight,
  });
  line.after(copy);
  const size = copy.getBoundingClientRect();
  copy.remove();
  return size;
}

function isOverlapping(first: DOMRect, second: DOMRect): boolean {
  return (
    Math.min(first.right, second.right) - Math.max(first.left, second.left) > TOLERANCE &&
    Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top) > TOLERANCE
  );
}

function findPageFaults(page: HTMLElement, pageIndex: number): string[] {
  page.style.contentVisibility = 'visible';
  const pageArea = page.getBoundingClientRect();
  const elements = [
    ...page.querySelectorAll<HTMLElement>('.print-line, .print-float > *, .print-footer'),
  ];
  const areas = elements.map((element) => element.getBoundingClientRect());

  return elements.flatMap((element, index) => {
    const area = element.getBoundingClientRect();
    const size = element.matches('.print-line') ? measureNaturalSize(element) : area;
    const checks = {
      [`is ${size.width} px wide in ${area.width} px`]: size.width > area.width + TOLERANCE,
      [`is ${size.height} px high in ${area.height} px`]:
        Math.abs(size.height - area.height) > TOLERANCE,
      'overlaps a later element': areas
        .slice(index + 1)
        .some((other) => isOverlapping(area, other)),
      'leaves the page':
        area.top < pageArea.top ||
        area.left < pageArea.left ||
        area.bottom > pageArea.bottom ||
        area.right > pageArea.right,
    };
    return Object.entries(checks)
      .filter(([, isFault]) => isFault)
      .map(([fault]) => `Page ${pageIndex + 1}: "${element.textContent}" ${fault}`);
  });
}

export function inspectPages(): PageInspection {
  return {
    text: Array.from(document.querySelectorAll('.print-line'), (line) => line.textContent).join(''),
    faults: [...document.querySelectorAll<HTMLElement>('.print-page')].flatMap(findPageFaults),
  };
}
