/* The stylesheets are served as one file, in file name order. */

/* One variable file with basic Latin. Other characters use the system font. */
@font-face {
  font-family: Pretendard;
  src: url('PretendardVariable.subset.91.woff2') format('woff2');
  font-weight: 45 920;
  font-display: swap;
}

/* A test keeps these colours equal to the app's tokens. */
:root {
  --accent: #d63a09;
  --accent-text: #b93005;
  --accent-surface: #fbebe6;
  --success: #12805c;
  --success-text: #0e6b4c;
  --success-surface: #e3f3ec;
  --warning: #ffb81f;
  --warning-text: #7a4e00;
  --warning-surface: #fff2d6;
  --danger: #b3162b;
  --danger-surface: #fbe7ea;
  --text: #111111;
  --text-secondary: #636369;
  --surface: #f5f5f7;
  --surface-strong: #eaeaed;
  --track: #dedee2;
  --viewer-background: #0e0e10;
  --viewer-control: #28282c;
}

:root {
  --divider: rgb(0 0 0 / 8%);
  --page-padding: 20px;
  --content-width: 1240px;
  --control-size: 48px;
  color-scheme: light;
  text-size-adjust: 100%;
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden],
.print-legend {
  display: none !important;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  padding-inline: env(safe-area-inset-left) env(safe-area-inset-right);
  background: #fff;
  color: var(--text);
  font:
    0.9375rem/1.4 Pretendard,
    system-ui,
    sans-serif;
  letter-spacing: -0.01em;
  overflow-wrap: anywhere;
  -webkit-tap-highlight-color: transparent;
}

h1,
h2,
b {
  font-weight: 600;
}

h1 {
  font-size: 1.75rem;
  line-height: 1.2;
  letter-spacing: -0.025em;
}

h2 {
  font-size: 1.25rem;
  letter-spacing: -0.02em;
}

ol,
ul {
  padding: 0;
  list-style: none;
}

a {
  color: inherit;
  text-decoration: none;
}

button,
input,
textarea {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  letter-spacing: inherit;
}

button,
summary {
  cursor: pointer;
}

:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: 2px;
}

.secondary,
.hint {
  color: var(--text-secondary);
}

.secondary {
  font-size: 0.8125rem;
}

.symbols,
.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.app-icon {
  flex: none;
  width: 32px;
  height: 32px;
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
  }
}
