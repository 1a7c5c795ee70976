import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

type CloseDialog<Result> = (result: Result) => void;

/** Shows what the operating system would show over the app. Resolves with null when cancelled. */
export function showSystemDialog<Result>(
  title: string,
  renderContent: (closeDialog: CloseDialog<Result>) => ReactNode,
  cancelLabel = 'Close',
): Promise<Result | null> {
  const dialog = document.body.appendChild(document.createElement('dialog'));
  const root = createRoot(dialog);
  dialog.ariaLabel = title;
  dialog.showModal();

  return new Promise((resolve) => {
    function closeDialog(result: Result | null): void {
      root.unmount();
      dialog.remove();
      resolve(result);
    }
    dialog.addEventListener('close', () => closeDialog(null));
    root.render(
      <>
        <header>
          <h2>{title}</h2>
          <button onClick={() => closeDialog(null)}>{cancelLabel}</button>
        </header>
        {renderContent(closeDialog)}
      </>,
    );
  });
}

export function closeSystemDialog(): void {
  document.querySelector('dialog')?.close();
}
