.bar {
  display: flex;
  flex: none;
  align-items: center;
  gap: 8px;
  height: 68px;
  padding: 0 var(--page-padding);
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  min-width: 0;
  min-height: var(--control-size);
  margin-right: auto;
}

.brand-logo {
  flex: none;
  width: auto;
  max-width: 96px;
  object-fit: contain;
}

.brand-name,
.breadcrumb span {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.brand-name {
  font-weight: 600;
}

.breadcrumb,
.bar-progress {
  display: none;
  align-items: center;
  gap: 10px;
  color: var(--text-secondary);
}

.breadcrumb {
  gap: 6px;
  min-width: 0;
}

.breadcrumb b {
  color: var(--text);
}

.bar-progress {
  flex: none;
  margin: 0 8px 0 16px;
  font-size: 0.8125rem;
}

.bar-progress .progress {
  width: 140px;
}

.content {
  flex: 1;
  width: 100%;
  max-width: var(--content-width);
  margin-inline: auto;
  padding: 8px var(--page-padding) 0;
}

.content-narrow {
  max-width: 600px;
}

.footer {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  padding: 48px var(--page-padding) calc(28px + env(safe-area-inset-bottom));
  color: var(--text-secondary);
  font-size: 0.8125rem;
}

.footer .app-icon {
  width: 20px;
  height: 20px;
}

.card {
  --field-background: #fff;
  display: grid;
  gap: 16px;
  padding: 16px;
  border-radius: 16px;
  background: var(--surface);
}

.card .button:not(.button-primary) {
  background: #fff;
}

.banner {
  display: flex;
  gap: 10px;
  margin-top: 16px;
  padding: 14px 16px;
  border-radius: 16px;
  background: var(--surface);
}

.banner-success {
  background: var(--success-surface);
  color: var(--success-text);
}

.empty-state {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 10px;
  max-width: 480px;
  margin-inline: auto;
  padding: 64px var(--page-padding) 32px;
  text-align: center;
  text-wrap: balance;
}

.empty-state p {
  margin-bottom: 12px;
  color: var(--text-secondary);
}

.empty-state-icon {
  margin-bottom: 10px;
  padding: 22px;
  border-radius: 50%;
  background: var(--surface);
  color: var(--text-secondary);
}

.empty-state-icon .icon {
  display: block;
  width: 32px;
  height: 32px;
  stroke-width: 1.6;
}

@media (max-width: 599px) {
  .button-collapsible {
    width: var(--control-size);
    padding: 0;
  }

  .button-collapsible span {
    position: absolute;
    clip-path: inset(50%);
    width: 1px;
    overflow: hidden;
  }
}

@media (min-width: 600px) {
  :root {
    --page-padding: 24px;
  }

  .bar {
    gap: 12px;
    height: 72px;
    border-bottom: 1px solid var(--divider);
  }

  .content {
    padding-top: 32px;
  }

  .gallery-page .bar {
    padding-inline: max(
      var(--page-padding),
      (100% - var(--content-width)) / 2 + var(--page-padding)
    );
  }

  .photo-page .breadcrumb {
    display: flex;
  }
}

@media (min-width: 960px) {
  .photo-page .bar-progress {
    display: flex;
  }
}
