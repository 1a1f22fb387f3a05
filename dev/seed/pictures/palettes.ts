export interface Palette {
  center: string;
  edge: string;
  accent: string;
}

export const PALETTES = {
  yellow: { center: '#FFF8E6', edge: '#F3D9A0', accent: '#B9552A' },
  pink: { center: '#FDEAEA', edge: '#F2BFC0', accent: '#B8465F' },
  green: { center: '#EDF3EA', edge: '#C3D5B6', accent: '#55774A' },
  blue: { center: '#E8F2F8', edge: '#B9D5E5', accent: '#386A88' },
  orange: { center: '#FFF0E8', edge: '#F3BFA2', accent: '#C4492F' },
  beige: { center: '#F6F0E6', edge: '#D9C7AE', accent: '#7A5238' },
  violet: { center: '#F4EEF9', edge: '#D3C2E4', accent: '#73558F' },
  teal: { center: '#E6F6F2', edge: '#A9D8CF', accent: '#23807A' },
  darkGreen: { center: '#47705C', edge: '#213C31', accent: '#C9962E' },
  darkBlue: { center: '#40587C', edge: '#1D2A42', accent: '#D0793C' },
  darkRed: { center: '#9A4540', edge: '#57211F', accent: '#C9962E' },
} satisfies Record<string, Palette>;

export type PaletteName = keyof typeof PALETTES;
