import './players.css';

import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';

import { packages } from '../../model/packages';
import { Lottie } from '../Lottie';
import { useDesk } from '../useDesk';
import { PausedSign, SeekBar } from './PlayerControls';
import { usePlayer } from './usePlayer';

const episodes = [
  'A sunny day out',
  'The upside-down rainbow',
  'Puddles on the moon',
  'Who took the teapot?',
];
const episodeSeconds = 7 * 60;

const tint = (episode: number) => ({ filter: `hue-rotate(${episode * 80}deg)` });

export function Cartoons() {
  const { foreground } = useDesk().phone;
  const player = usePlayer(packages.video, episodeSeconds);
  const [current, setCurrent] = useState(0);
  const choose = (episode: number) => {
    setCurrent(episode);
    player.seek(0);
  };

  return (
    <>
      <h2 className="app-title">Cartoons</h2>
      <button className="picture" {...player.surface}>
        <span style={tint(current)}>
          <Lottie
            fileName="pretend-video.lot"
            loop
            paused={!player.playing || foreground !== packages.video}
          />
        </span>
        {player.playing ? <Pause size={20} fill="currentColor" /> : <PausedSign />}
      </button>
      <SeekBar player={player} />
      <div className="episodes">
        <h3>{episodes[current]}</h3>
        <p>Up next</p>
        {episodes.map(
          (title, episode) =>
            episode !== current && (
              <button key={title} onClick={() => choose(episode)}>
                <span className="still landscape" style={tint(episode)}>
                  <Play size={20} fill="currentColor" />
                </span>
                {title}
              </button>
            ),
        )}
      </div>
    </>
  );
}
