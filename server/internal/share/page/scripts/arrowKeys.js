/**
 * The unit vector of each arrow key, by KeyboardEvent.key.
 * @type {Record<string, import('./zoom.js').Point>}
 */
export const ARROW_DIRECTIONS = {
  ArrowLeft: { x: -1, y: 0 },
  ArrowRight: { x: 1, y: 0 },
  ArrowUp: { x: 0, y: -1 },
  ArrowDown: { x: 0, y: 1 },
};
