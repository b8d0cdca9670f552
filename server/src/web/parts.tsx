import type { ReactElement, ReactNode } from 'react';

export type Tone = 'paid' | 'waiting' | 'failed' | 'neutral';

export function Chip({ tone, children }: { tone: Tone; children: string }): ReactElement {
  return <span className={`chip ${tone}`}>{children}</span>;
}

export function Banner({ tone, children }: { tone: Tone; children: ReactNode }): ReactElement {
  return (
    <p role={tone === 'failed' ? 'alert' : 'status'} className={`banner ${tone}`}>
      {children}
    </p>
  );
}

type SectionProps = { title: string; hint?: string; children: ReactNode };

export function Section({ title, hint, children }: SectionProps): ReactElement {
  return (
    <section aria-label={title}>
      <div>
        <h2>{title}</h2>
        {hint && <p className="muted">{hint}</p>}
      </div>
      {children}
    </section>
  );
}

/** Values by their labels. One that is null is left out. */
export function Facts({ facts }: { facts: Record<string, ReactNode> }): ReactElement {
  const known = Object.entries(facts).filter(([, value]) => value !== null);
  return (
    <dl>
      {known.map(([label, value]) => (
        <div key={label}>
          <dt>{label}</dt>
          <dd>{value}</dd>
        </div>
      ))}
    </dl>
  );
}

export type Column<Row> = { heading: string; cell: (row: Row) => ReactNode; numeric?: boolean };

type TableProps<Row> = { columns: Column<Row>[]; rows: Row[]; whenEmpty: string };

export function Table<Row>({ columns, rows, whenEmpty }: TableProps<Row>): ReactElement {
  if (rows.length === 0) return <p className="empty">{whenEmpty}</p>;
  return (
    <div className="table">
      <table>
        <thead>
          <tr>
            {columns.map(({ heading, numeric }) => (
              <th key={heading} scope="col" className={numeric ? 'numeric' : undefined}>
                {heading}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row, index) => (
            <tr key={index}>
              {columns.map(({ heading, cell, numeric }) => (
                <td key={heading} className={numeric ? 'numeric' : undefined}>
                  {cell(row)}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}
