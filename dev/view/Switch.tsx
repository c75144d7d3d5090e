import './switch.css';

interface Props {
  label: string;
  on: boolean;
  onChange: (on: boolean) => void;
  detail?: string;
  disabled?: boolean;
}

export const Switch = ({ label, on, onChange, detail, disabled }: Props) => (
  <label className="switch">
    <span>
      {label} {detail && <small>{detail}</small>}
    </span>
    <input
      type="checkbox"
      role="switch"
      aria-label={label}
      checked={on}
      disabled={disabled}
      onChange={({ target }) => onChange(target.checked)}
    />
  </label>
);
