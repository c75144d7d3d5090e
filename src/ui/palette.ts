const day = {
  ground: '#FFF6E7',
  surface: '#FFFDF8',
  line: '#EADBC8',
  ink: '#3B2145',
  inkSoft: '#6A5373',
  action: '#6D50C6',
  onAction: '#FFFFFF',
  actionSoft: '#EAE1FF',
  mint: '#CDEFDD',
  onMint: '#17573B',
  apricot: '#FFDDBA',
  onApricot: '#743A0B',
  alert: '#B3283F',
  onAlert: '#FFFFFF',
};

export type Palette = typeof day;

const bedtime: Palette = {
  ground: '#161536',
  surface: '#23224F',
  line: '#3A386E',
  ink: '#F8ECD9',
  inkSoft: '#C2BBE0',
  action: '#F4BE6C',
  onAction: '#231A3D',
  actionSoft: '#39336B',
  mint: '#1F4A4C',
  onMint: '#B4EBD2',
  apricot: '#533A42',
  onApricot: '#FFD9B0',
  alert: '#FFA3AE',
  onAlert: '#3A1020',
};

export const palettes = { day, bedtime };
