import { useState } from 'react';

import { stickerUris } from '../../assetUri';
import { useDesk } from '../useDesk';

export function Chat() {
  const { packAdded } = useDesk().extras;
  const [sent, setSent] = useState<string | null>(null);
  return (
    <>
      <h2 className="app-title">Grandma</h2>
      <div className="messages">
        <p>How is my favourite little one today?</p>
        {sent && <img src={sent} alt="The sticker that you sent" />}
      </div>
      <div className="sticker-tray">
        {packAdded ? (
          stickerUris().map((uri, index) => (
            <button key={uri} onClick={() => setSent(uri)}>
              <img src={uri} alt={`Sticker ${index + 1}`} loading="lazy" />
            </button>
          ))
        ) : (
          <p>No stickers yet. Touch Lock has a pack under Settings.</p>
        )}
      </div>
    </>
  );
}
