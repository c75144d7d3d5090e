import { useState } from 'react';

export function Camera() {
  const [photos, setPhotos] = useState(0);
  return (
    <>
      <h2 className="app-title">Photos taken: {photos}</h2>
      <div key={photos} className="viewfinder landscape" />
      <button className="shutter" aria-label="Take a photo" onClick={() => setPhotos(photos + 1)} />
    </>
  );
}
