.button,
.icon-button,
.chip {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: var(--control-size);
  border-radius: 999px;
  background: var(--surface);
  font-weight: 600;
  white-space: nowrap;
  transition: filter 0.12s;
}

.button {
  padding: 0 20px;
}

.icon-button {
  width: var(--control-size);
}

.button-primary {
  background: var(--accent);
  color: #fff;
}

.button-success {
  background: var(--success);
  color: #fff;
}

.button-large {
  width: 100%;
  min-height: 52px;
  font-size: 1.0625rem;
  white-space: normal;
}

.text-button {
  justify-self: start;
  min-width: var(--control-size);
  min-height: var(--control-size);
  color: var(--accent-text);
  font-weight: 500;
}

.chip {
  position: relative;
  min-height: 40px;
  padding: 0 18px;
  font-size: 0.875rem;
  font-weight: 500;
}

/* Extends the touch target to the control size. */
.chip::after {
  position: absolute;
  inset: -4px;
  content: '';
}

.chip[aria-current='true'] {
  background: var(--text);
  color: #fff;
}

@media (hover: hover) {
  :is(.button, .icon-button, .chip, .option):hover {
    filter: brightness(0.95);
  }
}

:is(.button, .icon-button, .chip, .option):active {
  filter: brightness(0.88);
}

.chips,
.segments {
  display: flex;
}

.chips {
  flex-wrap: wrap;
  gap: 8px;
}

.segments a {
  display: grid;
  place-items: center;
  min-height: var(--control-size);
  padding: 0 16px;
  border-bottom: 2px solid var(--divider);
  color: var(--text-secondary);
  font-size: 0.875rem;
  font-weight: 500;
  white-space: nowrap;
  flex: auto;
}

.segments [aria-current='true'] {
  border-color: var(--text);
  color: var(--text);
  font-weight: 600;
}

.tags {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}

.tags:empty {
  display: none;
}

.tag {
  display: inline-block;
  padding: 2px 8px;
  border-radius: 6px;
  background: var(--surface-strong);
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 500;
}

.tag-open {
  background: var(--accent-surface);
  color: var(--accent-text);
}

.tag-readyToCheck {
  background: var(--warning-surface);
  color: var(--warning-text);
}

.tag-resolved {
  background: var(--success-surface);
  color: var(--success-text);
}

.progress {
  display: block;
  width: 100%;
  height: 7px;
  overflow: hidden;
  border: 0;
  border-radius: 4px;
  background: var(--track);
  appearance: none;
}

.progress::-webkit-progress-bar {
  background: none;
}

.progress::-webkit-progress-value {
  border-radius: 4px;
  background: var(--success);
}

.progress::-moz-progress-bar {
  border-radius: 4px;
  background: var(--success);
}
