import { useContext, type ReactElement, type ReactNode } from 'react';
import { RejectionContext } from '../web/rejection';
import { VisitContext } from './sendPage';

/** A form that posts with its CSRF token. Of a page's forms, only the one that was sent shows a rejection. */
export function Form({ action, children }: { action: string; children: ReactNode }): ReactElement {
  const { csrfToken } = useContext(VisitContext);
  const rejection = useContext(RejectionContext);
  return (
    <form method="post" action={action} autoComplete="off">
      <input type="hidden" name="_csrf" value={csrfToken} />
      <RejectionContext value={rejection?.action === action ? rejection : null}>{children}</RejectionContext>
    </form>
  );
}
