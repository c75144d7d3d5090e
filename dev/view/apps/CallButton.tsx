import Phone from 'lucide-react-native/icons/phone';

interface Props {
  label: string;
  ends?: boolean;
  onClick: () => void;
}

export const CallButton = ({ label, ends = false, onClick }: Props) => (
  <button className={ends ? 'call-button ends' : 'call-button'} onClick={onClick}>
    <Phone size={28} fill="currentColor" strokeWidth={0} />
    {label}
  </button>
);
