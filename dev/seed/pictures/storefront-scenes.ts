import { getCyclicItem } from '../get-cyclic-item.ts';
import { type Palette, type PaletteName, PALETTES } from './palettes.ts';
import {
  drawCircle,
  drawIcon,
  drawRect,
  drawRepeated,
  PICTURE_HEIGHT,
  PICTURE_WIDTH,
  WHITE,
} from './svg.ts';

const WOOD = '#6B4630';
const LIGHT_WOOD = '#D6A873';
const LIT_GLASS = '#FFF1CF';

function drawWall(color: string): string {
  return `<pattern id="bricks" width="120" height="80" patternUnits="userSpaceOnUse">
      ${drawRect(0, 0, 120, 80, color)}
      <path d="M0 2h120M0 42h120M30 2v40M90 42v40" stroke="#FFFFFF2E" stroke-width="4"/>
    </pattern>
    ${drawRect(0, 0, PICTURE_WIDTH, PICTURE_HEIGHT, 'url(#bricks)')}`;
}

function drawPavement(): string {
  return (
    drawRect(0, 700, PICTURE_WIDTH, 100, '#D8CCBC') + drawRect(0, 700, PICTURE_WIDTH, 12, '#BBAD9A')
  );
}

function drawAwning(x: number, y: number, stripeCount: number, color: string): string {
  const drawStripe = (index: number): string =>
    `<path d="M${x + index * 70} ${y}h70v90a35 35 0 0 1-70 0z" fill="${index % 2 ? WHITE : color}"/>`;
  return `${drawRepeated(stripeCount, drawStripe)}
    ${drawRect(x, y, stripeCount * 70, 66, '#00000014')}
    ${drawRect(x - 10, y - 10, stripeCount * 70 + 20, 20, WOOD, 10)}`;
}

function drawSign(goods: string[], y: number, color: string): string {
  return `${drawCircle(600, y, 96, color)}${drawCircle(600, y, 84, WHITE)}
    ${drawIcon(getCyclicItem(goods, 0), [600, y, 120])}`;
}

function drawShelf(goods: string[], x: number, y: number, itemCount: number): string {
  const drawItem = (index: number): string =>
    drawIcon(getCyclicItem(goods, index), [x + 60 + index * 120, y - 48, 104]);
  return drawRect(x, y, itemCount * 120, 14, LIGHT_WOOD) + drawRepeated(itemCount, drawItem);
}

function drawDoor(x: number, color: string): string {
  return `${drawRect(x, 340, 190, 360, WOOD, 8)}${drawRect(x + 12, 352, 166, 348, color)}
    ${drawRect(x + 32, 376, 126, 180, LIT_GLASS, 8)}${drawRect(x + 32, 606, 126, 70, '#00000022', 6)}
    ${drawCircle(x + 34, 582, 9, '#F0CB74')}`;
}

function drawAwningShop(goods: string[], { edge, accent }: Palette): string {
  return `${drawWall(edge)}${drawPavement()}
    ${drawRect(170, 290, 628, 370, WOOD, 8)}${drawRect(184, 304, 600, 342, LIT_GLASS)}
    ${drawShelf(goods, 184, 495, 5)}${drawShelf(goods.toReversed(), 184, 632, 5)}
    ${drawDoor(840, accent)}
    ${drawAwning(145, 245, 13, accent)}${drawSign(goods, 195, accent)}
    ${drawIcon('potted-plant', [1105, 635, 170])}${drawIcon('potted-plant', [90, 645, 150])}`;
}

function drawArchedShop(goods: string[], { edge, accent }: Palette): string {
  const drawWindow = (x: number, items: string[]): string =>
    `<path d="M${x - 8} 640V360a128 128 0 0 1 256 0v280z" fill="${LIT_GLASS}" stroke="${accent}" stroke-width="18"/>
    <path d="M${x + 120} 240v50" stroke="${WOOD}" stroke-width="4"/>
    ${drawCircle(x + 120, 322, 13, '#F7C548')}<path d="M${x + 84} 320a36 36 0 0 1 72 0z" fill="${WOOD}"/>
    ${drawShelf(items, x, 475, 2)}${drawShelf(items.slice(2), x, 617, 2)}
    ${drawRect(x - 30, 636, 300, 22, WOOD, 6)}`;
  const drawFlag = (index: number): string =>
    `<path d="M${index * 80 + 8} 84h64l-32 52z" fill="${index % 2 ? accent : WHITE}"/>`;
  return `${drawWall(edge)}${drawPavement()}
    ${drawRect(0, 0, PICTURE_WIDTH, 84, accent)}${drawRepeated(15, drawFlag)}
    ${drawRect(0, 76, PICTURE_WIDTH, 12, WOOD)}
    ${drawWindow(190, goods)}${drawWindow(770, goods.toReversed())}
    ${drawDoor(505, accent)}${drawSign(goods, 255, accent)}
    ${drawIcon('potted-plant', [85, 640, 160])}${drawIcon('bicycle', [1075, 640, 230])}`;
}

function drawPavilion(goods: string[], { center, edge, accent }: Palette): string {
  return `${drawRect(0, 0, PICTURE_WIDTH, PICTURE_HEIGHT, center)}
    ${drawCircle(1040, 150, 56, '#F7D57E')}
    <path d="M0 380l140-190 130 170 260-200 330 220 170-110 170 140v300H0z" fill="${edge}"/>
    <path d="M140 190l52 68-34-12-20 26-18-26-28 10z" fill="${WHITE}"/>
    ${drawIcon('deciduous-tree', [115, 555, 310])}${drawIcon('evergreen-tree', [1090, 545, 330])}
    ${drawPavement()}
    ${drawRect(280, 280, 640, 420, WOOD)}${drawRect(300, 300, 600, 250, LIT_GLASS)}
    ${drawRepeated(4, index => drawIcon(getCyclicItem(goods, index + 1), [381 + index * 146, 470, 140]))}
    ${drawRect(280, 550, 640, 156, accent)}
    ${drawRepeated(7, index => drawRect(358 + index * 80, 550, 4, 156, '#00000022'))}
    ${drawRect(255, 534, 690, 28, LIGHT_WOOD, 10)}
    ${drawAwning(215, 245, 11, accent)}${drawSign(goods, 205, accent)}`;
}

const FACADES = { awning: drawAwningShop, arches: drawArchedShop, pavilion: drawPavilion };

export type StorefrontStyle = [facade: keyof typeof FACADES, palette: PaletteName];

/** Returns SVG markup. `goods` are Noto Emoji icon names; the first is also on the sign. */
export function drawStorefrontScene(
  goods: string[],
  [facade, paletteName]: StorefrontStyle,
): string {
  return FACADES[facade](goods, PALETTES[paletteName]);
}
