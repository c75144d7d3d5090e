import type { PermissionStatus } from '../ports/permissions';

/** A lock needs both permissions, and a service that is really running. */
export const mayLock = ({ overlay, accessibility }: PermissionStatus) =>
  overlay && accessibility === 'running';
