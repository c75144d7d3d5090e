import path from 'node:path';

export const projectRoot = path.resolve(__dirname, '..');

export const fromRoot = (...parts: string[]) => path.join(projectRoot, ...parts);
