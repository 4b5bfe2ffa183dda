.form,
.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
}

.form {
  gap: 12px;
}

.field {
  position: relative;
  gap: 6px;
}

.field > label:not(.photo-picker),
.field-header span {
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 500;
}

.field-header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin-block: -10px;
}

/* Below 16 px, iOS zooms the page when a field gets the focus. */
.field > :is(input, textarea) {
  min-height: 52px;
  padding: 14px 16px;
  border-radius: 12px;
  background: var(--field-background, var(--surface));
  font-size: 1rem;
  outline-offset: -2px;
  resize: vertical;
}

.field ::placeholder {
  color: var(--text-secondary);
}

.field [aria-invalid='true'] {
  outline: 2px solid var(--danger);
}

.error {
  color: var(--danger);
  font-size: 0.8125rem;
  font-weight: 500;
}

/* An empty live region stays in the accessibility tree, so that its first message is announced. */
.error:empty,
[role='status']:empty {
  position: absolute;
}

.form-error:not(:empty) {
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--danger-surface);
  font-size: 0.875rem;
}

.form[aria-busy='true'] .button-large::after {
  width: 18px;
  height: 18px;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: spin 0.8s linear infinite;
  content: '';
}

@keyframes spin {
  to {
    transform: rotate(1turn);
  }
}

.photo-picker {
  display: flex;
  align-items: center;
  gap: 14px;
  padding: 10px;
  border-radius: 12px;
  background: var(--surface);
  cursor: pointer;
}

.photo-picker:has(:focus-visible) {
  outline: 2px solid var(--text);
}

.photo-picker b {
  display: block;
}

.photo-picker-preview {
  position: relative;
  display: grid;
  flex: none;
  place-items: center;
  width: 64px;
  height: 64px;
  overflow: hidden;
  border-radius: 8px;
  background: #fff;
  color: var(--accent);
}

.photo-picker-preview img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.signature-pad {
  border-radius: 16px;
  background: var(--surface);
  cursor: crosshair;
  touch-action: none;
}

.signature-pad svg {
  display: block;
  width: 100%;
  aspect-ratio: 2;
}

.signature-pad :is(line, path) {
  fill: none;
  stroke: var(--text);
  stroke-width: 2.5;
  stroke-linecap: round;
  stroke-linejoin: round;
  vector-effect: non-scaling-stroke;
}

.signature-pad line {
  stroke: var(--track);
  stroke-width: 1;
}
