import type { Host, StoredFile } from '../engine/types';
import type { System } from './system';

/** The engine's files, kept in the phone's state. */
export function filesOf(system: System): Host['storage'] {
  const read = (file: StoredFile) => system.state.files[file] ?? null;
  const replace = (file: StoredFile, text: string) => {
    if (system.state.diskFull) return false;
    system.set({ files: { ...system.state.files, [file]: text } });
    return true;
  };
  return {
    read,
    replace,
    append: (file, text) => replace(file, (read(file) ?? '') + text),
    newId: () => crypto.randomUUID(),
  };
}
