import { useContext, type ReactElement, type ReactNode } from 'react';
import { Document } from '../web/Document';
import { Banner } from '../web/parts';
import { RejectionContext } from '../web/rejection';
import { Form } from './Form';
import { paths } from './paths';
import { VisitContext } from './sendPage';

const SECTIONS = [
  { name: 'Review', path: paths.review },
  { name: 'Merchants', path: paths.merchants },
  { name: 'Cases', path: paths.cases },
  { name: 'Reconciliation', path: paths.reconciliation },
  { name: 'Partner programs', path: paths.programs },
  { name: 'Soundboxes', path: paths.soundboxes },
  { name: 'Audit log', path: paths.audit },
];

/** `beside` stands next to the title, as a status does. */
type Props = { title: string; beside?: ReactNode; children: ReactNode };

export function Layout({ title, beside, children }: Props): ReactElement {
  const { url, operator, confirmation } = useContext(VisitContext);
  const rejection = useContext(RejectionContext);
  return (
    <Document title={`${title} · Back office`} stylesheet="back-office.css">
      <header>
        <p className="figure">QRIS Merchant back office</p>
        {operator && (
          <Form action={paths.signOut}>
            {operator.email}
            <button>Sign out</button>
          </Form>
        )}
      </header>
      {operator && <Sections url={url} />}
      <main className={operator ? undefined : 'narrow'}>
        <header>
          <h1>{title}</h1>
          {beside}
        </header>
        {confirmation && <Banner tone="paid">{confirmation}</Banner>}
        {rejection && <Banner tone="failed">{rejection.message}</Banner>}
        {children}
      </main>
    </Document>
  );
}

function Sections({ url }: { url: string }): ReactElement {
  return (
    <nav aria-label="Sections">
      {SECTIONS.map(({ name, path }) => (
        <a key={path} href={path} aria-current={url.startsWith(path) ? 'page' : undefined}>
          {name}
        </a>
      ))}
    </nav>
  );
}
