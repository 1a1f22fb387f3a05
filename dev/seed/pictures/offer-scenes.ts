import { getCyclicItem } from '../get-cyclic-item.ts';
import { type Palette, type PaletteName, PALETTES } from './palettes.ts';
import {
  drawCircle,
  drawIcon,
  drawRect,
  drawRepeated,
  type IconPlacement,
  PICTURE_HEIGHT,
  PICTURE_WIDTH,
  WHITE,
} from './svg.ts';

/** `foods` and `placements` are ordered front to back. */
function drawFoods(foods: string[], placements: IconPlacement[]): string {
  return placements
    .map((placement, index) => drawIcon(getCyclicItem(foods, index), placement))
    .reverse()
    .join('');
}

function drawShadow(x: number, y: number, radius: number): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${radius}" ry="36" fill="url(#shadow)"/>`;
}

function drawSticker(y: number, color: string): string {
  return `${drawCircle(600, y, 54, color)}
    <path d="M574 ${y + 24}q-4-52 54-50q2 56-54 50z" fill="${WHITE}"/>
    <path d="M574 ${y + 24}l30-28" stroke="${color}" stroke-width="4" stroke-linecap="round"/>`;
}

function drawBox(foods: string[], { accent }: Palette): string {
  return `${drawShadow(600, 704, 420)}
    <path d="M270 400h660l25 100H245z" fill="#A4713F"/>
    <path d="M210 320l90 80-50 95-112-80zM990 320l-90 80 50 95 112-80z" fill="#D6A873"/>
    ${drawFoods(foods, [
      [475, 390, 300, -6],
      [725, 390, 300, 8],
      [600, 250, 310],
      [375, 300, 290, -14],
      [825, 305, 290, 12],
    ])}
    <path d="M245 500h710l-34 184q-4 18-22 18H301q-18 0-22-18z" fill="url(#kraft)"/>
    ${drawRect(230, 484, 740, 30, '#E8C596', 12)}
    ${drawSticker(606, accent)}`;
}

function drawBag(foods: string[], { accent }: Palette): string {
  return `${drawCircle(600, 400, 330, '#FFFFFF40')}
    ${drawShadow(600, 700, 480)}
    ${drawRect(385, 330, 430, 80, '#A4713F')}
    ${drawFoods(foods.slice(2), [
      [600, 295, 250],
      [470, 255, 270, -14],
      [735, 255, 260, 14],
    ])}
    <path d="M375 372${'l15-12 15 12'.repeat(15)}l14 328H361z" fill="url(#kraft)"/>
    <path d="M825 372l14 328h-62z" fill="#00000014"/>
    <path d="M520 415c0 105 160 105 160 0" fill="none" stroke="#8C5E33" stroke-width="12" stroke-linecap="round"/>
    ${drawSticker(595, accent)}
    ${drawFoods(foods, [
      [305, 570, 300, -6],
      [900, 580, 280, 6],
    ])}`;
}

function drawBasket(foods: string[], { accent }: Palette): string {
  const outline = 'M240 490h720l-56 170q-14 42-60 42H356q-46 0-60-42z';
  return `<pattern id="weave" width="80" height="56" patternUnits="userSpaceOnUse">
      ${drawRect(0, 0, 80, 56, '#A86F35')}${drawRect(3, 2, 74, 24, '#D9A45F', 12)}
      ${drawRect(-37, 30, 74, 24, '#CE9550', 12)}${drawRect(43, 30, 74, 24, '#CE9550', 12)}
    </pattern>
    ${drawShadow(600, 704, 390)}
    <path d="M275 490C250-20 950-20 925 490" fill="none" stroke="#B98043" stroke-width="26"/>
    <ellipse cx="600" cy="485" rx="355" ry="70" fill="#8C5A2B"/>
    ${drawFoods(foods, [
      [600, 395, 290],
      [395, 405, 260, -12],
      [805, 405, 260, 12],
      [490, 275, 270, -8],
      [715, 275, 270, 10],
    ])}
    <path d="${outline}" fill="url(#weave)"/>
    ${drawRect(222, 478, 756, 40, '#B98043', 20)}
    <path d="M440 476h320L600 640z" fill="${WHITE}"/>
    <path d="M478 484l122 124 122-124" fill="none" stroke="${accent}" stroke-width="9" stroke-dasharray="20 10"/>`;
}

function drawCrate(foods: string[], { accent }: Palette): string {
  const drawPlank = (index: number): string => {
    const y = 478 + index * 76;
    return `${drawRect(215, y, 770, 66, index === 1 ? '#DDB57E' : '#E7C490', 8)}
      ${drawCircle(250, y + 33, 6, '#8C5E33')}${drawCircle(950, y + 33, 6, '#8C5E33')}`;
  };
  return `${drawShadow(600, 702, 460)}
    ${drawRect(235, 370, 730, 326, '#8C5E33', 8)}
    ${drawFoods(foods, [
      [600, 395, 270],
      [365, 400, 250, -10],
      [835, 400, 250, 10],
      [520, 245, 260, -6],
      [850, 270, 240, 14],
      [335, 275, 230, -14],
      [690, 240, 250, 8],
    ])}
    ${drawRepeated(3, drawPlank)}
    ${drawSticker(587, accent)}`;
}

function drawPlatter(foods: string[], { accent }: Palette): string {
  const drawOrnament = (index: number): string =>
    `<path transform="rotate(${index * 20} 600 400)" fill="none" stroke="${WHITE}" stroke-width="5"
      stroke-linecap="round" d="M600 62c0-38 36-36 32-14c-2 10-16 8-14-1M600 62c0-38-36-36-32-14c2 10 16 8 14-1"/>`;
  return `${drawRepeated(10, index => drawRect(index * 120 + 30, 0, 60, PICTURE_HEIGHT, '#FFFFFF26'))}
    ${drawRepeated(7, index => drawRect(0, index * 120 + 10, PICTURE_WIDTH, 60, '#FFFFFF26'))}
    ${drawCircle(610, 414, 384, '#00000022')}${drawCircle(600, 400, 380, accent)}
    ${drawRepeated(18, drawOrnament)}
    ${drawCircle(600, 400, 326, WHITE)}
    ${drawFoods(foods, [
      [600, 500, 340],
      [465, 290, 260, -10],
      [740, 290, 260, 10],
      [115, 590, 210, -14],
      [1085, 215, 210, 14],
    ])}
    ${drawIcon('herb', [120, 200, 130, -30])}${drawIcon('herb', [1085, 610, 130, 20])}`;
}

function drawTable(foods: string[], { accent }: Palette): string {
  return `<path d="M330 540V350a270 270 0 0 1 540 0v190z" fill="#FFFFFF4D"/>
    ${drawRect(0, 500, PICTURE_WIDTH, 300, 'url(#kraft)')}
    <path d="M370 500h460l130 300H240z" fill="${WHITE}"/>
    <path d="M398 500L284 800M802 500l114 300" stroke="${accent}" stroke-width="12"/>
    ${drawShadow(600, 668, 250)}${drawShadow(225, 610, 150)}${drawShadow(975, 610, 150)}
    ${drawFoods(foods, [
      [600, 450, 480],
      [225, 490, 280],
      [975, 490, 280],
    ])}`;
}

const COMPOSITIONS = {
  box: drawBox,
  bag: drawBag,
  basket: drawBasket,
  crate: drawCrate,
  platter: drawPlatter,
  table: drawTable,
};

export type OfferSceneStyle = [composition: keyof typeof COMPOSITIONS, palette: PaletteName];

/** Returns SVG markup. `foods` are Noto Emoji icon names, the most prominent first. */
export function drawOfferScene(
  foods: string[],
  [composition, paletteName]: OfferSceneStyle,
): string {
  const palette = PALETTES[paletteName];
  return `<radialGradient id="background" r="0.75">
      <stop stop-color="${palette.center}"/><stop offset="1" stop-color="${palette.edge}"/>
    </radialGradient>
    <radialGradient id="shadow">
      <stop offset="0.4" stop-opacity="0.24"/><stop offset="1" stop-opacity="0"/>
    </radialGradient>
    <linearGradient id="kraft" x2="0" y2="1">
      <stop stop-color="#DDB281"/><stop offset="1" stop-color="#C6935C"/>
    </linearGradient>
    ${drawRect(0, 0, PICTURE_WIDTH, PICTURE_HEIGHT, 'url(#background)')}
    ${COMPOSITIONS[composition](foods, palette)}`;
}
