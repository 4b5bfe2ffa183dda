import { findElements } from './dom.js';

const NAME_KEY = 'snaglens:name';
const TEXT_FIELD_SELECTOR = 'input:not([type=file]), textarea';

/**
 * Returns the text fields under root.
 * @param {ParentNode} root
 */
export function findTextFields(root) {
  return [
    ...findElements(TEXT_FIELD_SELECTOR, HTMLInputElement, root),
    ...findElements(TEXT_FIELD_SELECTOR, HTMLTextAreaElement, root),
  ];
}

/**
 * The name is kept for every link; any other draft for this link, until the tab closes.
 * @param {HTMLInputElement | HTMLTextAreaElement} field
 * @returns {[Storage, string]}
 */
function locateDraft(field) {
  if (field.name === 'name') return [localStorage, NAME_KEY];
  return [sessionStorage, `snaglens:${field.form?.dataset.url}:${field.id}`];
}

/** @param {HTMLInputElement | HTMLTextAreaElement} field */
function saveDraft(field) {
  try {
    const [storage, key] = locateDraft(field);
    storage.setItem(key, field.value);
  } catch {
    // A browser that blocks storage keeps the draft only in the field.
  }
}

/** @param {HTMLInputElement | HTMLTextAreaElement} field */
function loadDraft(field) {
  try {
    const [storage, key] = locateDraft(field);
    return storage.getItem(key) ?? '';
  } catch {
    return '';
  }
}

/**
 * Restores the drafts of form and saves each change, so that leaving the page loses no text.
 * @param {HTMLFormElement} form
 */
export function persistDrafts(form) {
  for (const field of findTextFields(form)) {
    field.value ||= loadDraft(field);
    field.addEventListener('input', () => {
      saveDraft(field);
      if (field.name !== 'name') return;
      for (const nameField of findElements('input[name=name]', HTMLInputElement)) {
        if (nameField !== field) nameField.value = field.value;
      }
    });
  }
}

/**
 * Empties every text field of form but the name.
 * @param {HTMLFormElement} form
 */
export function clearDrafts(form) {
  for (const field of findTextFields(form)) {
    if (field.name === 'name') continue;
    field.value = '';
    saveDraft(field);
  }
}
