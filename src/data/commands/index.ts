import type { BillingPeriod } from '../../ports/entitlementProvider';
import type { MoveFile } from '../../rules/move/moveFile';
import { importFile } from '../move/importFile';
import type { DataPorts, Store, Writing } from '../store';
import type { Sync } from '../sync';
import { addChild, chooseChild, deleteChild, updateChild } from './children';
import { addMoment, deleteMoment, updateMoment } from './moments';
import { changeSettings, changeSetup, markMilestoneShown, setPinned } from './preferences';
import { recordStoreAnswer } from './premium';
import { takeReset } from './quota';

/** A command that rejects has changed nothing, so it is always safe to try again. */
export function createCommands(store: Store, sync: Sync, { entitlements, touchLock }: DataPorts) {
  const command =
    <Args extends unknown[], Result>(write: (writing: Writing, ...args: Args) => Promise<Result>) =>
    async (...args: Args) => {
      const result = await store.write((writing) => write(writing, ...args));
      await sync.afterWrite();
      return result;
    };

  return {
    addChild: command(addChild),
    updateChild: command(updateChild),
    chooseChild: command(chooseChild),
    deleteChild: command(deleteChild),
    addMoment: command(addMoment),
    updateMoment: command(updateMoment),
    deleteMoment: command(deleteMoment),
    changeSettings: command(changeSettings),
    changeSetup: command(changeSetup),
    setPinned: command(setPinned),
    markMilestoneShown: command(markMilestoneShown),

    takeReset: async () => command(takeReset)((await touchLock.getStatus()).counted),

    purchase: async (period: BillingPeriod) => {
      const result = await entitlements.purchase(period);
      if (result.status === 'active') await command(recordStoreAnswer)(result);
      return result.status;
    },

    restore: async () => {
      const answer = await entitlements.restore();
      if (answer.status === 'active') await command(recordStoreAnswer)(answer);
      return answer.status;
    },

    importFile: async (file: MoveFile) => {
      // A child whose only history is still in the journal must not be taken for a blank one.
      await sync.catchUp();
      await command(importFile)(file);
    },
  };
}
