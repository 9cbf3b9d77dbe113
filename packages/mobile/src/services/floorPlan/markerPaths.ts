// SVG subpaths for the marks on a plan, so that many can share one element.
import type { ViewPoint } from './planCamera';

export function createCirclePath(
  { x, y }: ViewPoint,
  radiusPt: number
): string {
  const arc = `a${radiusPt} ${radiusPt} 0 1 0`;
  return `M${x - radiusPt} ${y}${arc} ${2 * radiusPt} 0${arc} ${-2 * radiusPt} 0Z`;
}

export function createTrianglePath({ x, y }: ViewPoint): string {
  return `M${x} ${y - 6.5}l6.5 11h-13Z`;
}
