import type { ReactNode } from 'react';
import { createObservable, useObservable } from '../observable';
import './systemUi.css';

interface SheetState {
  title: string;
  content: ReactNode;
  dismiss: () => void;
}

const activeSheet = createObservable<SheetState | null>(null);

/** Shows what a phone would show outside the app. Resolves null if the user closes it. */
export function openSystemSheet<Result>(
  title: string,
  renderContent: (closeSheet: (result: Result | null) => void) => ReactNode
): Promise<Result | null> {
  activeSheet.getValue()?.dismiss();

  return new Promise((resolve) => {
    function closeSheet(result: Result | null) {
      activeSheet.setValue(null);
      resolve(result);
    }
    activeSheet.setValue({
      title,
      content: renderContent(closeSheet),
      dismiss: () => closeSheet(null),
    });
  });
}

export function SystemSheet() {
  const sheet = useObservable(activeSheet);
  if (!sheet) return null;

  return (
    <div className="sheet-scrim">
      <section className="sheet" role="dialog" aria-label={sheet.title} data-testid="system-sheet">
        <header>
          <h2>{sheet.title}</h2>
          <button onClick={sheet.dismiss}>Close</button>
        </header>
        {sheet.content}
      </section>
    </div>
  );
}
