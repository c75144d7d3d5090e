import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

export const Group = ({
  title,
  note,
  children,
}: {
  title: string;
  note?: string;
  children: ReactNode;
}) => (
  <section className="group" aria-label={title}>
    <h2>
      {title} <span>{note}</span>
    </h2>
    {children}
  </section>
);

interface ChipProps {
  label: string;
  icon?: LucideIcon;
  disabled?: boolean;
  onClick: () => void;
}

export const Chip = ({ label, icon: Icon, ...button }: ChipProps) => (
  <button className="chip" {...button}>
    {Icon && <Icon size={16} strokeWidth={2.25} />}
    {label}
  </button>
);

interface SelectProps<Value extends string> {
  label: string;
  /** Each value with its label. */
  options: Record<Value, string>;
  value: NoInfer<Value>;
  onChange: (value: Value) => void;
}

export const Select = <Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectProps<Value>) => (
  <label className="select">
    {label}
    <select
      aria-label={label}
      value={value}
      onChange={({ target }) => onChange(target.value as Value)}
    >
      {Object.entries<string>(options).map(([option, text]) => (
        <option key={option} value={option}>
          {text}
        </option>
      ))}
    </select>
  </label>
);
