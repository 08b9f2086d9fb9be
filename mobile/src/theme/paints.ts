import { LIGHT } from './palette';

/** The colours of our drawings. Each drawing reads on both themes' tints, so it is made once. */
export const PAINTS = {
  indigo: '#251B63',
  violet: '#6E5FE8',
  lilac: '#B3A9FB',
  white: '#FFFFFF',
  gold: LIGHT.accent,
  straw: '#FFD873',
  bronze: '#B86E00',
  umber: '#96542A',
  green: '#059669',
  mint: '#A7F3D0',
  red: '#DC2626',
  rose: '#FECACA',
};
