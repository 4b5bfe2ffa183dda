.page-header {
  display: flex;
  align-items: center;
  gap: 14px;
}

.page-header h1 {
  font-size: 1.25rem;
}

.totals {
  display: flex;
  margin: 20px 0 8px;
  padding: 16px 0;
  border-radius: 16px;
  background: var(--surface);
  text-align: center;
}

.totals div {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
}

.totals dt {
  color: var(--text-secondary);
  font-size: 0.8125rem;
}

.totals dd {
  font-size: 1.75rem;
  font-weight: 600;
  line-height: 1.2;
}

.totals-resolved {
  border-right: 1px solid var(--divider);
  color: var(--success-text);
}

.totals-outstanding {
  color: var(--accent-text);
}

.declaration {
  padding: 16px 0 20px;
  font-size: 1.0625rem;
}

.snag-list + .declaration {
  border-top: 1px solid var(--divider);
}
