const DOUBLE_CLICK_FACTOR = 2.5;
const WHEEL_SENSITIVITY = 0.002;
const TRACKPAD_PINCH_SENSITIVITY = 0.01;
const DRAG_THRESHOLD_PX = 8;
const SWIPE_THRESHOLD_PX = 60;

/** @typedef {import('./zoom.js').Point} Point */

/**
 * Returns the midpoint of one or two pointers and the distance between them.
 * @param {Map<number, Point>} pointers
 */
function measurePointers(pointers) {
  const [first = { x: 0, y: 0 }, second = first] = pointers.values();
  return {
    x: (first.x + second.x) / 2,
    y: (first.y + second.y) / 2,
    distance: Math.hypot(first.x - second.x, first.y - second.y),
  };
}

/**
 * Adds pinch, wheel and double-click zoom, drag to pan, and a swipe while not zoomed.
 * @param {HTMLElement} viewport
 * @param {import('./zoom.js').Zoom} zoom
 * @param {(direction: 'previous' | 'next') => void} onSwipe
 */
export function setUpGestures(viewport, zoom, onSwipe) {
  /** @type {Map<number, Point>} */
  const pointers = new Map();
  let start = { x: 0, y: 0 };
  let canSwipe = false;
  let hasDragged = false;

  viewport.addEventListener('pointerdown', (event) => {
    if (event.button !== 0) return;
    pointers.set(event.pointerId, { x: event.x, y: event.y });
    start = { x: event.x, y: event.y };
    canSwipe = pointers.size === 1 && !zoom.isZoomed();
    hasDragged = false;
  });

  // Pointer capture would take the click from a pin, so the window follows the pointer.
  addEventListener('pointermove', (event) => {
    if (!pointers.has(event.pointerId)) return;
    const before = measurePointers(pointers);
    pointers.set(event.pointerId, { x: event.x, y: event.y });
    const after = measurePointers(pointers);
    hasDragged ||= Math.hypot(event.x - start.x, event.y - start.y) > DRAG_THRESHOLD_PX;
    if (before.distance > 0) zoom.zoomBy(after.distance / before.distance, before);
    zoom.panBy(after.x - before.x, after.y - before.y);
  });

  addEventListener('pointerup', (event) => {
    if (!pointers.delete(event.pointerId) || !canSwipe) return;
    const [deltaX, deltaY] = [event.x - start.x, event.y - start.y];
    if (Math.abs(deltaX) > Math.max(SWIPE_THRESHOLD_PX, Math.abs(deltaY))) {
      onSwipe(deltaX < 0 ? 'next' : 'previous');
    }
  });
  addEventListener('pointercancel', (event) => pointers.delete(event.pointerId));

  // A drag that began on a pin ends in a click on it. A click from the keyboard has detail 0.
  viewport.addEventListener('click', (event) => {
    if (!hasDragged || event.detail === 0) return;
    event.preventDefault();
    event.stopPropagation();
  });
  viewport.addEventListener('dragstart', (event) => event.preventDefault());

  viewport.addEventListener('dblclick', (event) => {
    if (zoom.isZoomed()) zoom.resetScale();
    else zoom.zoomBy(DOUBLE_CLICK_FACTOR, event);
  });

  viewport.addEventListener(
    'wheel',
    (event) => {
      // Fully zoomed out, scrolling down reaches the snags under the photo.
      if (!zoom.isZoomed() && event.deltaY > 0 && !event.ctrlKey) return;
      event.preventDefault();
      // Browsers report a trackpad pinch as a wheel event with ctrlKey.
      const sensitivity = event.ctrlKey ? TRACKPAD_PINCH_SENSITIVITY : WHEEL_SENSITIVITY;
      zoom.zoomBy(Math.exp(-event.deltaY * sensitivity), event);
    },
    { passive: false },
  );
}
