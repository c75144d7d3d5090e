export type UnlockReason = 'unlock' | 'emergency';
export type EndReason = UnlockReason | 'timer' | 'crash';

/**
 * A Session as it stood when the record was written. Each record is whole, so losing one loses
 * nothing else, and a later record of the same Session replaces an earlier one.
 */
export interface JournalRecord {
  version: 1;
  id: string;
  kind: 'locked' | 'heartbeat' | 'ended';
  sessionId: string;
  childId: string;
  momentId: string | null;
  /** Epoch ms at which the ghost was placed, or last unlocked. */
  startedAt: number;
  /** Epoch ms. */
  lockedAt: number;
  /** Time locked so far by the monotonic clock; a Session ends at `lockedAt + durationMs`. */
  durationMs: number;
  tapsCaught: number;
  keepCall: boolean;
  soundOnScreenOff: boolean;
  /** Null unless `kind` is `ended`. */
  endReason: EndReason | null;
}
