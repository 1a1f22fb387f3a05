export const PICTURE_WIDTH = 1200;
export const PICTURE_HEIGHT = 800;
export const WHITE = '#FFFBF4';

export type IconPlacement = [centerX: number, centerY: number, size: number, degrees?: number];

/** References a Noto Emoji icon. `renderPicture` adds the matching `<symbol>`. */
export function drawIcon(name: string, [x, y, size, degrees = 0]: IconPlacement): string {
  return `<use href="#icon-${name}" x="${x - size / 2}" y="${y - size / 2}"
    width="${size}" height="${size}" transform="rotate(${degrees} ${x} ${y})"/>`;
}

export function listIconNames(scene: string): string[] {
  return [...new Set(scene.match(/(?<=href="#icon-)[\w-]+/g))];
}

export function drawRect(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 0,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function drawCircle(x: number, y: number, radius: number, fill: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

export function drawRepeated(count: number, drawItem: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawItem(index)).join('');
}
