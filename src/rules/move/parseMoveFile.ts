import * as v from 'valibot';
import { idsOf } from '../lists';
import { MOVE_FORMAT, MOVE_VERSION, type MoveFile, moveFileSchema } from './moveFile';

export type MoveProblem =
  /** `encoding`: an editor saved it as something other than UTF-8. */
  | { cause: 'notOurs' | 'newer' | 'tooLarge' | 'encoding' | 'unreadable' }
  /** `where` is a path such as `sessions.12.endedAt`; null if the text is cut short or not JSON. */
  | { cause: 'damaged'; where: string | null };

type Parsed = { ok: true; file: MoveFile } | ({ ok: false } & MoveProblem);

const header = v.object({ format: v.literal(MOVE_FORMAT), version: v.optional(v.unknown()) });
const signature = new RegExp(`format\\W+${MOVE_FORMAT}`);

/** What text in another encoding turns into when it is read as UTF-8. */
const misread = /[\0\uFFFD]/g;

function firstRepeat(values: string[]) {
  const seen = new Set<string>();
  return values.findIndex((value) => seen.size === seen.add(value).size);
}

/** The first place at which a file of the right shape contradicts itself. */
function contradictionIn(file: MoveFile) {
  const childIds = new Set(idsOf(file.children));
  const findings: [list: keyof MoveFile, index: number, field: string][] = [
    ['children', firstRepeat(idsOf(file.children)), 'id'],
    ['moments', firstRepeat(idsOf(file.moments)), 'id'],
    ['sessions', firstRepeat(idsOf(file.sessions)), 'id'],
    ['sessions', file.sessions.findIndex((each) => !childIds.has(each.childId)), 'childId'],
    ['sessions', file.sessions.findIndex((each) => each.endedAt < each.lockedAt), 'endedAt'],
  ];
  return findings.find(([, index]) => index >= 0)?.join('.');
}

function parseJson(text: string): unknown {
  try {
    // Trimming also drops a byte-order mark.
    return JSON.parse(text.trim());
  } catch {
    return undefined;
  }
}

export function parseMoveFile(text: string): Parsed {
  const legible = text.replace(misread, '');
  if (!signature.test(legible)) return { ok: false, cause: 'notOurs' };
  if (legible.length < text.length) return { ok: false, cause: 'encoding' };

  const json = parseJson(text);
  if (json === undefined) return { ok: false, cause: 'damaged', where: null };
  if (!v.is(header, json)) return { ok: false, cause: 'notOurs' };
  if (typeof json.version === 'number' && json.version > MOVE_VERSION) {
    return { ok: false, cause: 'newer' };
  }

  const result = v.safeParse(moveFileSchema, json, { abortEarly: true });
  if (!result.success)
    return { ok: false, cause: 'damaged', where: v.getDotPath(result.issues[0]) };
  const where = contradictionIn(result.output);
  return where ? { ok: false, cause: 'damaged', where } : { ok: true, file: result.output };
}

/** An app's label may hold a replacement character, which must not be taken for damage later. */
export const moveFileText = (file: MoveFile) => JSON.stringify(file).replace(misread, '?');
