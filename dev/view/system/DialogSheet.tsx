import './dialog.css';

import type { Dialog, FilePicker, Question } from '../../desk/dialog';
import { SharedContent } from './SharedContent';

const QuestionContent = ({ question }: { question: Question }) => (
  <>
    <h2>{question.title}</h2>
    <p>{question.message}</p>
    {question.pictures && (
      <div className="thumbnails">
        {question.pictures.map((uri) => (
          <img key={uri} src={uri} alt="" />
        ))}
      </div>
    )}
    {question.answers.map(({ label, choose }, index) => (
      <button key={label} className={index === 0 ? 'pill main' : 'pill'} onClick={choose}>
        {label}
      </button>
    ))}
  </>
);

const FileChoice = ({ picker }: { picker: FilePicker }) => (
  <label className="pill main">
    Choose a file on this computer
    <input
      type="file"
      onChange={({ target }) => {
        const file = target.files?.[0];
        if (file) picker.choose(file);
      }}
    />
  </label>
);

export function DialogSheet({ dialog }: { dialog: Dialog }) {
  const from =
    dialog.kind === 'question' ? dialog.from : { share: 'Share', filePicker: 'Files' }[dialog.kind];
  return (
    <div className="dialog-layer">
      <div className="grows" onClick={dialog.dismiss} />
      <div className="dialog" role="dialog" aria-label={from}>
        <div>
          <small>{from}</small>
          {dialog.kind === 'question' && <QuestionContent question={dialog} />}
          {dialog.kind === 'share' && <SharedContent file={dialog.file} />}
          {dialog.kind === 'filePicker' && <FileChoice picker={dialog} />}
          {dialog.kind !== 'question' && (
            <button className="pill" onClick={dialog.dismiss}>
              Close
            </button>
          )}
        </div>
      </div>
    </div>
  );
}
