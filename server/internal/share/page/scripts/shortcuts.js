import { ARROW_DIRECTIONS } from './arrowKeys.js';

export const ZOOM_STEP_FACTOR = 1.6;
const PAN_STEP_PX = 80;

/** @param {KeyboardEvent} event */
function isShortcut(event) {
  const isTyping = event.target instanceof Element && event.target.matches('input, textarea');
  const hasModifier = event.altKey || event.ctrlKey || event.metaKey;
  return !isTyping && !hasModifier && !document.querySelector('dialog[open]');
}

/**
 * The arrow keys change photo, or pan while zoomed. Plus and minus zoom. Escape zooms out, and then
 * closes the photo.
 * @param {import('./zoom.js').Zoom} zoom
 * @param {(name: 'previous' | 'next' | 'close') => void} followLink
 */
export function setUpShortcuts(zoom, followLink) {
  document.addEventListener('keydown', (event) => {
    if (!isShortcut(event)) return;
    const direction = ARROW_DIRECTIONS[event.key];
    if (direction && zoom.isZoomed()) {
      event.preventDefault();
      zoom.panBy(-direction.x * PAN_STEP_PX, -direction.y * PAN_STEP_PX);
    } else if (direction?.x) {
      followLink(direction.x < 0 ? 'previous' : 'next');
    } else if (event.key === '+' || event.key === '=') {
      zoom.zoomBy(ZOOM_STEP_FACTOR);
    } else if (event.key === '-') {
      zoom.zoomBy(1 / ZOOM_STEP_FACTOR);
    } else if (event.key === 'Escape') {
      if (zoom.isZoomed()) zoom.resetScale();
      else followLink('close');
    }
  });
}
