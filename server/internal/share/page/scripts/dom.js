const TOAST_DURATION_MS = 4000;

let toastTimer = 0;

/**
 * Returns the first match of selector, which the templates guarantee to be an elementType.
 * @template {Element} T
 * @param {string} selector
 * @param {new () => T} elementType
 * @param {ParentNode} root
 * @returns {T}
 */
export function getElement(selector, elementType, root = document) {
  const element = root.querySelector(selector);
  if (!(element instanceof elementType)) {
    throw new Error(`No ${elementType.name} matches selector ${selector}.`);
  }
  return element;
}

/**
 * Returns every match of selector that is an elementType.
 * @template {Element} T
 * @param {string} selector
 * @param {new () => T} elementType
 * @param {ParentNode} root
 * @returns {T[]}
 */
export function findElements(selector, elementType, root = document) {
  const elements = [...root.querySelectorAll(selector)];
  return elements.flatMap((element) => (element instanceof elementType ? [element] : []));
}

/**
 * Listens on the document, so that listener also covers elements that a refresh has replaced.
 * @param {string} selector
 * @param {(element: HTMLElement | SVGElement, event: MouseEvent) => void} listener
 */
export function addClickListener(selector, listener) {
  document.addEventListener('click', (event) => {
    const element = event.target instanceof Element ? event.target.closest(selector) : null;
    if (element instanceof HTMLElement || element instanceof SVGElement) listener(element, event);
  });
}

/** @param {string} message */
export function showToast(message) {
  const toast = getElement('#toast', HTMLElement);
  toast.textContent = message;
  clearTimeout(toastTimer);
  toastTimer = setTimeout(() => (toast.textContent = ''), TOAST_DURATION_MS);
}
