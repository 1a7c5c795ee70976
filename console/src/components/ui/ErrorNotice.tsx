import type { ReactElement } from 'react';
import { getErrorMessage } from '../../text/getErrorMessage';
import { Notice } from './Notice';

interface ErrorNoticeProps {
  error: Error | null;
  onRetry?: () => void;
}

export function ErrorNotice({ error, onRetry }: ErrorNoticeProps): ReactElement | null {
  return (
    error && (
      <Notice tone="error">
        {getErrorMessage(error)}
        {onRetry && (
          <button type="button" onClick={onRetry} className="ml-2 font-semibold underline">
            Retry
          </button>
        )}
      </Notice>
    )
  );
}
