import { useContext, useId, type ComponentProps, type ReactElement } from 'react';
import { RejectionContext } from './rejection';

type FieldProps = { label: string; name: string; hint?: string; defaultValue?: string };

type ControlProps = {
  id: string;
  name: string;
  defaultValue: string | undefined;
  'aria-invalid': boolean;
  'aria-describedby': string | undefined;
};

export function Field({
  label,
  name,
  hint,
  defaultValue,
  ...input
}: FieldProps & ComponentProps<'input'>): ReactElement {
  const isSecret = input.type === 'password' || input.autoComplete === 'one-time-code';
  return (
    <Labelled {...{ label, name, hint, defaultValue }}>
      {(control) => <input {...input} {...control} defaultValue={isSecret ? undefined : control.defaultValue} />}
    </Labelled>
  );
}

export function TextArea({
  label,
  name,
  hint,
  defaultValue,
  ...area
}: FieldProps & ComponentProps<'textarea'>): ReactElement {
  return (
    <Labelled {...{ label, name, hint, defaultValue }}>
      {(control) => <textarea rows={3} {...area} {...control} />}
    </Labelled>
  );
}

/** `options` gives the text for each value. */
export function Choice({ options, ...field }: FieldProps & { options: Record<string, string> }): ReactElement {
  return (
    <Labelled {...field}>
      {(control) => (
        <select {...control}>
          {Object.entries(options).map(([value, text]) => (
            <option key={value} value={value}>
              {text}
            </option>
          ))}
        </select>
      )}
    </Labelled>
  );
}

export function Checkbox({ label, name }: { label: string; name: string }): ReactElement {
  const rejection = useContext(RejectionContext);
  const problem = rejection?.problems[name];
  return (
    <label className="checkbox">
      <input type="checkbox" name={name} defaultChecked={rejection?.typed[name] !== undefined} />
      {label}
      {problem && <span className="problem">{problem}</span>}
    </label>
  );
}

type LabelledProps = FieldProps & { children: (control: ControlProps) => ReactElement };

/** After a rejection, the control holds what was typed, and its problem takes the place of its hint. */
function Labelled({ label, name, hint, defaultValue, children }: LabelledProps): ReactElement {
  const id = useId();
  const rejection = useContext(RejectionContext);
  const problem = rejection?.problems[name];
  const note = problem ?? hint;
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      {children({
        id,
        name,
        defaultValue: rejection?.typed[name] ?? defaultValue,
        'aria-invalid': problem !== undefined,
        'aria-describedby': note && `${id}-note`,
      })}
      {note && (
        <p id={`${id}-note`} className={problem ? 'problem' : 'muted'}>
          {note}
        </p>
      )}
    </div>
  );
}
