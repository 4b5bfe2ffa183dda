import { getElement } from './dom.js';
import { clearDrafts, findTextFields, persistDrafts } from './drafts.js';
import { describeError } from './requests.js';

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

/**
 * Shows message under field. An empty message clears the error.
 * @param {HTMLElement} field
 * @param {string} message
 */
export function setFieldError(field, message) {
  field.setAttribute('aria-invalid', String(message !== ''));
  getElement(`#${field.id}-error`, HTMLElement).textContent = message;
}

/** @param {HTMLInputElement | HTMLTextAreaElement} field */
function describeInvalidValue(field) {
  const value = field.value.trim();
  if (value === '') return field.dataset.requiredMessage ?? '';
  // The maxlength attribute counts UTF-16 units; the server counts code points.
  const excessLength = [...value].length - Number(field.dataset.maxLength);
  if (excessLength > 0) {
    return `This is ${excessLength} too long. The limit is ${field.dataset.maxLength} characters.`;
  }
  if (field.type === 'email' && !EMAIL_PATTERN.test(value)) {
    return 'Enter an address such as name@example.com.';
  }
  return '';
}

/**
 * @typedef {object} FormOptions
 * @property {() => void} [validate] Calls setFieldError for the controls that are not text fields.
 * @property {(url: string, values: Record<string, string>) => Promise<unknown>} send Receives the
 *   trimmed text fields by name, without the empty ones.
 * @property {() => Promise<void> | void} onSent
 */

/**
 * Validates and sends form, once at a time. A failure is shown in the form and keeps its text.
 * @param {HTMLFormElement} form
 * @param {FormOptions} options
 */
export function setUpForm(form, { validate, send, onSent }) {
  const fields = findTextFields(form);
  const formError = getElement('.form-error', HTMLElement, form);
  persistDrafts(form);
  for (const field of fields) field.addEventListener('input', () => setFieldError(field, ''));

  async function submitForm() {
    formError.textContent = '';
    for (const field of fields) setFieldError(field, describeInvalidValue(field));
    validate?.();
    const invalidField = form.querySelector('[aria-invalid=true]');
    if (invalidField instanceof HTMLElement) return invalidField.focus();

    const entries = fields.map((field) => [field.name, field.value.trim()]);
    form.setAttribute('aria-busy', 'true');
    try {
      await send(form.dataset.url ?? '', Object.fromEntries(entries.filter(([, value]) => value)));
      clearDrafts(form);
      await onSent();
    } catch (error) {
      formError.textContent = describeError(error);
      formError.scrollIntoView({ block: 'nearest' });
    } finally {
      form.removeAttribute('aria-busy');
    }
  }

  form.addEventListener('submit', (event) => {
    event.preventDefault();
    if (!form.hasAttribute('aria-busy')) submitForm();
  });
}
