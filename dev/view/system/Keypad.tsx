const digits = ['1', '2', '3', '4', '5', '6', '7', '8', '9', '0'];

export const Keypad = ({ onDigit }: { onDigit: (digit: string) => void }) => (
  <div className="keypad">
    {digits.map((digit) => (
      <button key={digit} onClick={() => onDigit(digit)}>
        {digit}
      </button>
    ))}
  </div>
);
