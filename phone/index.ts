import type { Ports } from '../src/ports';
import { entitlements } from './billing';
import { clock } from './clock';
import { device } from './device';
import { launcher } from './launcher';
import { notifier } from './notifier';
import { permissions } from './permissions';
import { sharer } from './sharer';
import { storage } from './storage';
import { touchLock } from './touchLock';

export const phonePorts: Ports = {
  clock,
  device,
  entitlements,
  launcher,
  notifier,
  permissions,
  sharer,
  storage,
  touchLock,
};
