.sheet {
  width: 100%;
  max-width: none;
  max-height: 94dvh;
  margin: auto auto 0;
  padding: 16px var(--page-padding) calc(20px + env(safe-area-inset-bottom));
  border: 0;
  border-radius: 24px 24px 0 0;
  color: inherit;
  overscroll-behavior: contain;
  animation: slide-in 0.2s ease-out;
}

.sheet::backdrop {
  background: rgb(0 0 0 / 45%);
}

.sheet-header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin-bottom: 8px;
}

.sheet-subject {
  display: flex;
  align-items: center;
  gap: 10px;
  margin-bottom: 16px;
}

.sheet .hint:not(:empty) {
  margin-top: 12px;
}

.option {
  display: flex;
  align-items: center;
  gap: 16px;
  margin-top: 8px;
  padding: 14px 16px;
  border-radius: 16px;
  background: var(--surface);
  color: var(--text-secondary);
  font-size: 0.8125rem;
}

.option :is(b, .icon) {
  display: block;
  color: var(--text);
  font-size: 0.9375rem;
}

.toast:not(:empty) {
  position: fixed;
  inset: auto 0 calc(24px + env(safe-area-inset-bottom));
  width: fit-content;
  max-width: calc(100% - 40px);
  margin-inline: auto;
  padding: 12px 20px;
  border-radius: 24px;
  background: var(--viewer-control);
  box-shadow: 0 6px 24px rgb(0 0 0 / 25%);
  color: #fff;
  font-weight: 500;
  pointer-events: none;
  animation: slide-in 0.2s ease-out;
}

@keyframes slide-in {
  from {
    transform: translateY(24px);
  }
}

@media (min-width: 600px) {
  .sheet {
    width: 460px;
    margin: auto;
    border-radius: 24px;
  }
}
