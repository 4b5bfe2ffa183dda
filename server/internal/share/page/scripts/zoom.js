const MIN_SCALE = 1;
const MAX_SCALE = 8;

/** @typedef {{ x: number, y: number }} Point */
/** @typedef {ReturnType<typeof createZoom>} Zoom */

/**
 * @param {number} value
 * @param {number} minimum
 * @param {number} maximum
 */
export function clampNumber(value, minimum, maximum) {
  return Math.min(Math.max(value, minimum), maximum);
}

/**
 * Scales and pans target, which is centred in viewport, and never pans it out of view.
 * @param {HTMLElement} viewport
 * @param {HTMLElement} target
 * @param {(limits: { isAtMinimum: boolean, isAtMaximum: boolean }) => void} onChange
 */
export function createZoom(viewport, target, onChange) {
  let scale = MIN_SCALE;
  let offset = { x: 0, y: 0 };

  /** @param {Point} requestedOffset */
  function applyTransform(requestedOffset) {
    const visibleHeight = Math.min(viewport.clientHeight, target.offsetHeight);
    const maxX = Math.max(target.offsetWidth * scale - viewport.clientWidth, 0) / 2;
    const maxY = Math.max(target.offsetHeight * scale - visibleHeight, 0) / 2;
    offset = {
      x: clampNumber(requestedOffset.x, -maxX, maxX),
      y: clampNumber(requestedOffset.y, -maxY, maxY),
    };
    target.style.transform = `translate(${offset.x}px, ${offset.y}px) scale(${scale})`;
    viewport.style.setProperty('--zoom', String(scale));
    viewport.classList.toggle('is-zoomed', scale > MIN_SCALE);
    onChange({ isAtMinimum: scale === MIN_SCALE, isAtMaximum: scale === MAX_SCALE });
  }

  /** @param {Element} element */
  function findCentre(element) {
    const bounds = element.getBoundingClientRect();
    return { x: bounds.left + bounds.width / 2, y: bounds.top + bounds.height / 2 };
  }

  /**
   * @param {number} deltaX
   * @param {number} deltaY
   */
  function panBy(deltaX, deltaY) {
    applyTransform({ x: offset.x + deltaX, y: offset.y + deltaY });
  }

  /**
   * Multiplies the scale by factor and keeps anchor, in client coordinates, where it is.
   * @param {number} factor
   * @param {Point} anchor
   */
  function zoomBy(factor, anchor = findCentre(viewport)) {
    const centre = findCentre(target);
    const previousScale = scale;
    scale = clampNumber(scale * factor, MIN_SCALE, MAX_SCALE);
    const shift = 1 - scale / previousScale;
    panBy((anchor.x - centre.x) * shift, (anchor.y - centre.y) * shift);
  }

  /** @param {Element} element */
  function centreElement(element) {
    const [from, to] = [findCentre(element), findCentre(viewport)];
    panBy(to.x - from.x, to.y - from.y);
  }

  addEventListener('resize', () => applyTransform(offset));
  applyTransform(offset);
  return {
    panBy,
    zoomBy,
    centreElement,
    resetScale: () => zoomBy(0),
    isZoomed: () => scale > MIN_SCALE,
  };
}
