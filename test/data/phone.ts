import { setupI18n } from '@lingui/core';
import { createData } from '../../src/data';
import { readMoveFile } from '../../src/data/move/readMoveFile';
import { childColours } from '../../src/rules/children';
import { wording } from '../../src/rules/wording';
import { createFakePorts } from '../support/fakePorts';
import { journalRecord } from '../support/fakeTouchLock';
import { presentation } from '../support/presentation';
import { SqliteStorage } from '../support/sqliteStorage';
import { at, MINUTE } from '../support/time';

export const child = (name, fields = {}) => ({
  name,
  colour: childColours.mint,
  dailyGoalMinutes: null,
  ...fields,
});

export const moment = (name, fields = {}) => ({
  name,
  emoji: '🚂',
  timerMinutes: 5,
  endAction: 'screenOff',
  soundOnScreenOff: false,
  hideGhost: false,
  targetPackage: null,
  ...fields,
});

export const picked = (text) => ({
  name: 'family.json',
  bytes: Buffer.byteLength(text),
  readText: async () => text,
});

/** Lets work that nobody awaits run to its end. It uses no timers, so one turn is enough. */
export const settled = () => new Promise(setImmediate);

/** A new install on real SQLite, at noon on Monday 4 January 2027. */
export function newPhone(storage = new SqliteStorage()) {
  const ports = createFakePorts(storage);
  const words = { ...presentation, ...wording(setupI18n({ locale: 'en', messages: { en: {} } })) };
  const problems = [];
  const data = createData(
    ports,
    () => words,
    (error) => problems.push(error),
  );
  const activeId = async () => (await data.queries.children()).active.id;

  async function deliver(...records) {
    ports.touchLock.journal.push(...records);
    await data.sync();
  }

  return {
    ...ports,
    ...data,
    words,
    problems,
    activeId,
    deliver,

    async openAt(time) {
      ports.clock.set(time);
      await data.sync({ waitForStore: true });
    },

    /** Puts one Session of the active child through the journal. */
    async handOver(time, minutes, fields = {}) {
      const record = journalRecord({
        childId: await activeId(),
        lockedAt: at(time),
        durationMs: minutes * MINUTE,
        ...fields,
      });
      await deliver(record);
      return record;
    },

    async importText(text) {
      await data.commands.importFile((await readMoveFile(picked(text))).file);
    },

    setDiskFull(full) {
      storage.beforeWrite = () => {
        if (full) throw new Error('database or disk is full');
      };
    },

    names: async () => (await data.queries.children()).all.map(({ name }) => name),
    sessions: async (childId = null) => (await data.queries.family(childId)).sessions,
    notes: async () => (await data.queries.notes(await activeId(), 100)).notes,
    totalTaps: async () => (await data.queries.home()).taps.total,
  };
}
