export interface Question {
  kind: 'question';
  /** The app that asks. */
  from: string;
  title: string;
  message: string;
  pictures?: string[];
  /** The first is the main one. */
  answers: { label: string; choose: () => void }[];
}

export interface Share {
  kind: 'share';
  file: File;
}

export interface FilePicker {
  kind: 'filePicker';
  choose: (file: File) => void;
}

export type DialogContent = Question | Share | FilePicker;

/** Another app's window over ours, which pauses ours until it is answered. */
export type Dialog = DialogContent & { dismiss: () => void };
