import type { ComponentProps, ReactElement, ReactNode } from 'react';

type SectionProps = { title: string; hint: string; children: ReactNode };

export function Section({ title, hint, children }: SectionProps): ReactElement {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      <p className="muted">{hint}</p>
      {children}
    </section>
  );
}

type LiveListProps = { id: string; whenEmpty: string; children: ReactElement[] };

export function LiveList({ id, whenEmpty, children }: LiveListProps): ReactElement {
  return (
    <div id={id} data-live>
      {children.length === 0 ? <p className="empty">{whenEmpty}</p> : <ul>{children}</ul>}
    </div>
  );
}

type RowProps = { title: ReactNode; detail: string; children?: ReactNode };

export function Row({ title, detail, children }: RowProps): ReactElement {
  return (
    <li>
      <div>
        <p className="title">{title}</p>
        <p className="muted">{detail}</p>
      </div>
      {children}
    </li>
  );
}

type FormProps = ComponentProps<'form'> & {
  /** Sent along with whatever is typed. */
  fixed?: object;
  /** Shown once the route has accepted the form. */
  done: string;
};

export function Form({ fixed = {}, done, ...form }: FormProps): ReactElement {
  return <form method="post" autoComplete="off" data-fixed={JSON.stringify(fixed)} data-done={done} {...form} />;
}

export function Field({ label, ...input }: ComponentProps<'input'> & { label: string }): ReactElement {
  return (
    <label>
      {label}
      <input {...input} />
    </label>
  );
}

type ChoiceProps = { label: string; name: string; options: Record<string, string> };

export function Choice({ label, name, options }: ChoiceProps): ReactElement {
  return (
    <label>
      {label}
      <select name={name}>
        {Object.entries(options).map(([value, text]) => (
          <option key={value} value={value}>
            {text}
          </option>
        ))}
      </select>
    </label>
  );
}
