import { ARROW_DIRECTIONS } from './arrowKeys.js';
import { getElement } from './dom.js';
import { clampNumber } from './zoom.js';

// The limits of a signature in the contract.
const MAX_STROKE_COUNT = 100;
const MAX_POINT_COUNT = 2000;
const MIN_POINT_DISTANCE = 0.004;
const PAD_ASPECT_RATIO = 2;
const KEY_STEP = 0.04;
const KEYBOARD_START = { x: 0.15, y: 0.6 };

/** @typedef {[x: number, y: number]} Fractions */

/** @param {number} value */
function roundFraction(value) {
  return Math.round(clampNumber(value, 0, 1) * 1000) / 1000;
}

/**
 * Draws on pad with a pointer or the arrow keys. Strokes are in fractions of the pad's size.
 * @param {HTMLElement} pad
 * @param {() => void} onDraw
 */
export function createSignaturePad(pad, onDraw) {
  const path = getElement('path', SVGPathElement, pad);
  /** @type {Fractions[][]} */
  let strokes = [];

  function renderStrokes() {
    const subpaths = strokes.map((stroke) => {
      const points = stroke.map(([x, y]) => `${x * PAD_ASPECT_RATIO} ${y}`);
      return `M${points[0]}L${points.join(' ')}`;
    });
    path.setAttribute('d', subpaths.join(''));
  }

  /**
   * @param {number} x
   * @param {number} y
   */
  function addPoint(x, y) {
    const stroke = strokes.at(-1);
    const [lastX, lastY] = stroke?.at(-1) ?? [Infinity, Infinity];
    if (!stroke || stroke.length >= MAX_POINT_COUNT) return;
    if (Math.hypot(x - lastX, y - lastY) < MIN_POINT_DISTANCE) return;
    stroke.push([roundFraction(x), roundFraction(y)]);
    renderStrokes();
    onDraw();
  }

  /** @param {PointerEvent} event */
  function addPointerPosition(event) {
    const bounds = pad.getBoundingClientRect();
    addPoint((event.x - bounds.left) / bounds.width, (event.y - bounds.top) / bounds.height);
  }

  pad.addEventListener('pointerdown', (event) => {
    if (!event.isPrimary || event.button !== 0 || strokes.length >= MAX_STROKE_COUNT) return;
    pad.setPointerCapture(event.pointerId);
    strokes.push([]);
    addPointerPosition(event);
  });
  pad.addEventListener('pointermove', (event) => {
    if (event.isPrimary && pad.hasPointerCapture(event.pointerId)) addPointerPosition(event);
  });
  pad.addEventListener('keydown', (event) => {
    const direction = ARROW_DIRECTIONS[event.key];
    if (!direction) return;
    event.preventDefault();
    const [x, y] = strokes.at(-1)?.at(-1) ?? [KEYBOARD_START.x, KEYBOARD_START.y];
    if (strokes.length === 0) strokes.push([[x, y]]);
    addPoint(x + direction.x * KEY_STEP, y + direction.y * KEY_STEP * PAD_ASPECT_RATIO);
  });

  return {
    getStrokes: () => strokes,
    clearStrokes() {
      strokes = [];
      renderStrokes();
    },
  };
}
