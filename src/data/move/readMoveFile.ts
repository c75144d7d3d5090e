import type { PickedFile } from '../../ports/sharer';
import type { Period } from '../../rules/calendar';
import { highest, lowest } from '../../rules/lists';
import { MAX_MOVE_MEGABYTES, type MoveFile } from '../../rules/move/moveFile';
import { type MoveProblem, parseMoveFile } from '../../rules/move/parseMoveFile';

export interface MoveSummary {
  exportedAt: number;
  /** Null stands for a child who was never named. */
  childNames: (string | null)[];
  moments: number;
  pinnedApps: number;
  handOvers: number;
  history: Period | null;
}

type Read = { ok: true; file: MoveFile; summary: MoveSummary } | ({ ok: false } & MoveProblem);

const summarise = ({
  exportedAt,
  children,
  moments,
  pinnedApps,
  sessions,
}: MoveFile): MoveSummary => ({
  exportedAt,
  childNames: children.map((child) => child.name),
  moments: moments.length,
  pinnedApps: pinnedApps.length,
  handOvers: sessions.length,
  history:
    sessions.length === 0
      ? null
      : {
          from: lowest(sessions.map((session) => session.lockedAt)),
          until: highest(sessions.map((session) => session.endedAt)),
        },
});

/** Checks a file and says what it holds. It changes nothing. */
export async function readMoveFile(picked: PickedFile): Promise<Read> {
  if (picked.bytes > MAX_MOVE_MEGABYTES * 1_000_000) return { ok: false, cause: 'tooLarge' };
  const text = await picked.readText().catch(() => null);
  if (text === null) return { ok: false, cause: 'unreadable' };
  const parsed = parseMoveFile(text);
  return parsed.ok ? { ...parsed, summary: summarise(parsed.file) } : parsed;
}
