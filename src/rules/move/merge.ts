// How a file from another phone joins what is here. Where both have a say, this phone's stands.
import type { PinnedApp } from '../apps';
import type { Child } from '../children';
import { byId, nextOrder } from '../lists';
import { customMoment, type Moment } from '../moments';
import { defaultPreferences, type Preferences } from '../settings';
import type { MoveFile } from './moveFile';

const spelling = (name: string | null) => (name ?? '').normalize().toLowerCase();

/**
 * Gives each child of the file, by their id there, as they will be stored here. A parent often
 * names a child on the new phone before importing, so a namesake is taken to be the same child.
 * `earlier` gives the id here of those whom an earlier import matched.
 */
export function mergeChildren(here: Child[], file: MoveFile, earlier: Map<string, string>) {
  const idHere = (id: string) => earlier.get(id) ?? id;
  const stored = byId(here);
  const claimed = new Set(file.children.map((child) => idHere(child.id)));

  return new Map(
    file.children.map((child): [string, Child] => {
      const same =
        stored.get(idHere(child.id)) ??
        here.find(({ id, name }) => !claimed.has(id) && spelling(name) === spelling(child.name));
      const arriving = { ...child, name: child.name ?? '', isDefault: child.name === null };
      if (!same) return [child.id, arriving];

      claimed.add(same.id);
      const merged = {
        ...(same.isDefault && !arriving.isDefault ? arriving : same),
        id: same.id,
        createdAt: Math.min(same.createdAt, child.createdAt),
        dailyGoalMinutes: same.dailyGoalMinutes ?? child.dailyGoalMinutes,
      };
      return [child.id, merged];
    }),
  );
}

export function mergeMoments(here: Moment[], file: MoveFile): Moment[] {
  const stored = byId(here);
  const presets = byId<{ id: string; targetPackage: string | null }>(file.presets);
  const order = nextOrder(here);
  return [
    ...here.map((moment) => ({
      ...moment,
      targetPackage: moment.targetPackage ?? presets.get(moment.id)?.targetPackage ?? null,
    })),
    ...file.moments
      .filter((moment) => !stored.has(moment.id))
      .map((moment, index) => customMoment(moment.id, moment, order + index)),
  ];
}

export function newPinnedApps(here: PinnedApp[], file: MoveFile): PinnedApp[] {
  const stored = byId(here);
  const order = nextOrder(here);
  return file.pinnedApps
    .filter((app) => !stored.has(app.packageName))
    .map((app, index) => ({ ...app, id: app.packageName, order: order + index }));
}

export function mergePreferences(here: Preferences, file: MoveFile): Preferences {
  const changedHere = (Object.keys(defaultPreferences) as (keyof Preferences)[])
    .filter((key) => here[key] !== defaultPreferences[key])
    .map((key) => [key, here[key]] as const);
  return { ...file.settings, ...Object.fromEntries(changedHere) };
}
