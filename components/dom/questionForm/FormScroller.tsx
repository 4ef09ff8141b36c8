import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';

import type { FormLayout } from '@/lib/editor/formLayout';

import { FormRowView } from './FormRowView';

export interface FormScrollerProps {
  layout: FormLayout;
  /** Called when the visible height decreases, as it does while the keyboard opens. */
  onShrink: () => void;
}

/** The scrolling list of a form's rows. */
export function FormScroller({ layout, onShrink }: FormScrollerProps): ReactNode {
  const scrollerRef = useRef<HTMLDivElement>(null);
  const reportShrink = useEffectEvent(onShrink);

  useEffect(() => {
    const scroller = scrollerRef.current;
    if (!scroller) return;
    let previousHeight = scroller.clientHeight;
    const observer = new ResizeObserver(() => {
      if (scroller.clientHeight < previousHeight) reportShrink();
      previousHeight = scroller.clientHeight;
    });
    observer.observe(scroller);
    return () => observer.disconnect();
  }, []);

  useEffect(() => {
    scrollerRef.current?.querySelector('.form-error')?.scrollIntoView({ block: 'nearest' });
  }, [layout.failedSubmitCount]);

  return (
    <div ref={scrollerRef} className="form-rows form-scroller">
      {layout.rows.map((row) => (
        <FormRowView key={row.id} row={row} />
      ))}
    </div>
  );
}
