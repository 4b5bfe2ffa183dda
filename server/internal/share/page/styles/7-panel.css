.panel {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: 4px;
  padding: 20px 12px calc(32px + env(safe-area-inset-bottom));
}

.panel-header {
  margin: 0 8px 10px;
}

.panel-header h1 {
  font-size: 1.25rem;
  line-height: 1.4;
}

.snag {
  --field-background: #fff;
  border-radius: 16px;
  scroll-margin-block: 12px;
}

.snag[open] {
  padding-bottom: 16px;
  background: var(--surface);
}

.snag summary {
  padding: 12px 16px 12px 14px;
  border-radius: 16px;
  list-style: none;
  outline-offset: -2px;
}

.snag summary::-webkit-details-marker {
  display: none;
}

@media (hover: hover) {
  .snag summary:hover {
    background: var(--surface);
  }
}

.snag-summary {
  display: flex;
  align-items: center;
  gap: 10px;
}

.snag-summary > .tag {
  flex: none;
}

.snag > :not(summary) {
  margin-inline: 16px;
}

.snag-activity > * {
  margin-bottom: 14px;
}

/* "Mark as fixed" is the main action where it is offered. */
.snag-activity:has(.button) + .comment-form .button {
  background: #fff;
  color: var(--text);
}

/* On a phone the title takes the whole first line, and the state goes under it. */
@media (max-width: 599px) {
  .snag-summary {
    display: grid;
    grid-template-columns: auto minmax(0, 1fr) auto;
    row-gap: 2px;
  }

  .snag-summary .marker-icon {
    grid-row: span 2;
  }

  .snag-summary .snag-row-text {
    display: contents;
  }

  .snag-summary .snag-title {
    grid-column: span 2;
    justify-self: start;
  }
}

@media (min-width: 600px) {
  .panel {
    width: 100%;
    max-width: 640px;
    margin-inline: auto;
    padding-inline: 16px;
  }
}

@media screen and (min-width: 960px) {
  .panel {
    overflow-y: auto;
  }
}
