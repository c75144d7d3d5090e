import { packages } from '../../model/packages';
import { PausedSign, SeekBar } from './PlayerControls';
import { usePlayer } from './usePlayer';

const lines = [
  'The moon could not find her slippers.',
  'She looked behind the hill.',
  'She looked under a cloud.',
  '“Have you tried your feet?” asked a small star.',
  'And there they were. Good night, moon.',
];
const lineSeconds = 6;

export function Stories() {
  const player = usePlayer(packages.story, lines.length * lineSeconds);
  return (
    <>
      <h2 className="app-title">Stories</h2>
      <button className="picture" data-playing={player.playing} {...player.surface}>
        <svg viewBox="0 0 200 200" aria-hidden>
          <circle cx="100" cy="96" r="72" fill="#ffd47918" />
          <circle cx="100" cy="96" r="52" fill="#ffe3a3" />
          <path
            d="M72 92q9 9 18 0m20 0q9 9 18 0m-36 20q8 7 16 0"
            fill="none"
            stroke="#6b4a1d"
            strokeWidth="3"
            strokeLinecap="round"
          />
          <path d="M70 106h0m60 0h0" stroke="#ffbf94" strokeWidth="13" strokeLinecap="round" />
          <path
            className="stars"
            d="M22 40h0m150-16h0m14 92h0M14 130h0M58 12h0"
            stroke="#fff"
            strokeWidth="4"
            strokeLinecap="round"
          />
          <path
            className="cloud"
            d="M40 152h84m-62-12h36m30 22h34"
            stroke="#9d98dd"
            strokeWidth="24"
            strokeLinecap="round"
          />
        </svg>
        {!player.playing && <PausedSign />}
      </button>
      <p className="story-line">{lines[Math.floor(player.seconds / lineSeconds)]}</p>
      <SeekBar player={player} />
    </>
  );
}
