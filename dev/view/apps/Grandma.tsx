export const Grandma = () => (
  <svg
    className="grandma"
    viewBox="0 0 200 220"
    role="img"
    aria-label="Grandma"
    strokeLinecap="round"
  >
    <g className="waving">
      <path d="m152 200 22-52" stroke="#3f9c8f" strokeWidth="22" />
      <circle cx="178" cy="136" r="14" fill="#e9b48f" />
    </g>
    <path d="M34 220a66 66 0 0 1 132 0z" fill="#3f9c8f" />
    <circle cx="100" cy="36" r="20" fill="#d8d5e2" />
    <circle cx="100" cy="94" r="54" fill="#ecebf2" />
    <path d="M100 150v10" stroke="#dba27c" strokeWidth="26" />
    <path d="M56 100q30-6 44-32 14 26 44 32v8a44 44 0 0 1-88 0z" fill="#e9b48f" />
    <path d="M70 124h0m60 0h0" stroke="#ea937d" strokeWidth="14" />
    <g fill="none" stroke="#5a3550" strokeWidth="3">
      <circle cx="82" cy="106" r="13" />
      <circle cx="118" cy="106" r="13" />
      <path d="M95 105h10m-28 3q5-6 10 0m26 0q5-6 10 0m-35 21q12 12 24 0" />
    </g>
  </svg>
);
