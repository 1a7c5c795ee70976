import type { ReactElement, ReactNode, SyntheticEvent } from 'react';

interface FormProps {
  onSubmit: () => void;
  children: ReactNode;
}

export function Form({ onSubmit, children }: FormProps): ReactElement {
  function handleSubmit(event: SyntheticEvent): void {
    event.preventDefault();
    onSubmit();
  }

  return (
    <form onSubmit={handleSubmit} className="flex flex-col gap-4">
      {children}
    </form>
  );
}
