import { palettes } from '../palette';

/** The illustrator's paint box. Characters and props keep these colours at bedtime. */
export const paint = {
  ink: palettes.day.ink,
  white: '#FFFFFF',
  mist: palettes.day.actionSoft,
  lilac: '#B9A3F5',
  violet: palettes.day.action,
  night: '#2E2A66',
  cream: palettes.day.ground,
  butter: '#FFE9A8',
  gold: '#FFC94D',
  apricot: '#FFBE98',
  orange: '#FF9447',
  pink: '#FFA3B8',
  red: '#F2606B',
  mint: '#8FE3B8',
  green: '#4DB583',
  ice: '#D6EFFF',
  sky: '#7EC8F5',
  biscuit: '#E3AC72',
  cocoa: '#8F5B3F',
  steel: '#D5D0E6',
};
