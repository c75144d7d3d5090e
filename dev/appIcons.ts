import { assetUri } from './assetUri';
import { packages } from './model/packages';

const drawn = (background: string, glyph: string) =>
  `data:image/svg+xml,${encodeURIComponent(
    `<svg xmlns="http://www.w3.org/2000/svg" width="96" height="96" viewBox="0 0 48 48" fill="#fff" stroke-linejoin="round" stroke-linecap="round"><rect width="48" height="48" rx="14" fill="${background}"/>${glyph}</svg>`,
  )}`;

const icons: Partial<Record<string, string>> = {
  [packages.video]: drawn(
    '#F2594B',
    '<path d="m18 9 6 6 6-6" fill="none" stroke="#fff" stroke-width="2.5"/><rect x="9" y="15" width="30" height="22" rx="6"/><path d="M21.5 22v8l7-4z" fill="#F2594B" stroke="#F2594B" stroke-width="2"/>',
  ),
  [packages.story]: drawn(
    '#37357F',
    '<path d="M23 22c-4-3-9-3-14-2v16c5-1 10-1 14 2zm2 0c4-3 9-3 14-2v16c-5-1-10-1-14 2z"/><path d="M24 7a5 5 0 1 0 5 6 4 4 0 0 1-5-6" fill="#FFD479"/>',
  ),
  [packages.game]: drawn(
    '#1BA8C9',
    '<circle cx="20" cy="28" r="10"/><circle cx="33" cy="16" r="6" opacity=".8"/><circle cx="36" cy="32" r="3.5" opacity=".6"/><path d="M14.5 27a6 6 0 0 1 4.5-4.5" fill="none" stroke="#1BA8C9" stroke-width="2"/>',
  ),
  [packages.videoCall]: drawn(
    '#F59B23',
    '<rect x="9" y="15" width="21" height="18" rx="5"/><path d="m33 22 5-4v12l-5-4z" stroke="#fff" stroke-width="2"/>',
  ),
  [packages.chat]: drawn(
    '#2DAF6E',
    '<path d="M17 12h14a7 7 0 0 1 7 7v7a7 7 0 0 1-7 7H19l-9 6V19a7 7 0 0 1 7-7"/><path d="M17 20h14m-14 6h8" stroke="#2DAF6E" stroke-width="2.5"/>',
  ),
  [packages.camera]: drawn(
    '#4A4F5E',
    '<rect x="9" y="16" width="30" height="20" rx="5"/><rect x="18" y="12" width="12" height="8" rx="3"/><circle cx="24" cy="26" r="5" stroke="#4A4F5E" stroke-width="3"/>',
  ),
  [packages.dialler]: drawn(
    '#3D7BF0',
    '<path d="M14 13h4l2 6-3 3a19 19 0 0 0 9 9l3-3 6 2v4c-10 5-26-11-21-21" stroke="#fff" stroke-width="2"/>',
  ),
  [packages.settings]: drawn(
    '#7D869C',
    '<path d="M12 18h24M12 30h24" stroke="#fff" stroke-width="3"/><circle cx="19" cy="18" r="4.5"/><circle cx="29" cy="30" r="4.5"/>',
  ),
};

const anyOther = drawn('#9A8CC2', '<rect x="15" y="15" width="18" height="18" rx="5"/>');

export const appIconUri = (app: string) =>
  app === packages.ours ? assetUri('icons/icon.png') : (icons[app] ?? anyOther);
