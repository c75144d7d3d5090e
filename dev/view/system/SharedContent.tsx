import { useEffect, useState } from 'react';

import { asDataUrl } from '../../asDataUrl';

const previewBytes = 2000;

/** Exactly what the app handed over, and a way to keep it. */
export function SharedContent({ file }: { file: File }) {
  const [read, setRead] = useState<{ url: string; text: string } | null>(null);
  useEffect(() => {
    void Promise.all([asDataUrl(file), file.slice(0, previewBytes).text()]).then(([url, text]) =>
      setRead({ url, text }),
    );
  }, [file]);

  return (
    read && (
      <>
        {file.type.startsWith('image/') ? (
          <img className="shared" src={read.url} alt={file.name} />
        ) : (
          <pre className="shared" tabIndex={0}>
            {read.text}
          </pre>
        )}
        <p className="file-name">
          {file.name} · {Math.ceil(file.size / 1000)} kB
        </p>
        <a className="pill main" href={read.url} download={file.name}>
          Save
        </a>
      </>
    )
  );
}
