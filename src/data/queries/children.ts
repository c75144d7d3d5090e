import { Q } from '@nozbe/watermelondb';
import type { Child } from '../../rules/children';
import { childrenInForce } from '../../rules/limits';
import type { Reading } from '../store';
import { readPremium } from './premium';

export interface ChildView extends Child {
  /** Can be viewed and edited, but needs Premium to be handed the phone. */
  locked: boolean;
}

export async function readChildren(reading: Reading) {
  const { db, presentation } = reading;
  const rows = await db.rows('children', Q.sortBy('createdAt'), Q.sortBy('id'));
  const { activeChildId } = await db.single('settings');
  const premium = await readPremium(reading);
  const { usable, active, canAdd } = childrenInForce(rows, activeChildId, premium.active);

  const view = (child: Child): ChildView => ({
    ...child,
    name: child.isDefault ? presentation.defaultChildName : child.name,
    locked: !usable.includes(child),
  });
  return { all: rows.map(view), active: view(active), canAdd };
}
