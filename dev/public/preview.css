html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
}

/* A phone draws no focus ring around a text field. */
#root :is(input, textarea):focus {
  outline: none;
}

/* The status bar and home indicator. They show only while the browser emulates safe-area insets. */
#system-bars::before,
#system-bars::after {
  position: fixed;
  z-index: 10000;
  overflow: hidden;
  pointer-events: none;
  mix-blend-mode: difference;
}

#system-bars::before {
  content: '9:41';
  top: 0;
  left: 36px;
  height: env(safe-area-inset-top);
  color: white;
  font: 600 16px / env(safe-area-inset-top) sans-serif;
}

#system-bars::after {
  content: '';
  bottom: 8px;
  left: calc(50% - 64px);
  width: 128px;
  height: min(5px, env(safe-area-inset-bottom));
  border-radius: 3px;
  background: #888;
}

/* On a phone-sized window the controls fold into a tab at the edge. */
#preview-controls {
  position: fixed;
  z-index: 10000;
  top: 40%;
  left: 0;
  border-radius: 0 8px 8px 0;
  background: #111;
  color: white;
  font: 14px/1.4 sans-serif;
}

#preview-controls summary {
  padding: 6px 0;
  font-size: 10px;
  list-style: none;
  writing-mode: vertical-rl;
  cursor: pointer;
}

#preview-controls section {
  display: grid;
  gap: 10px;
  width: 250px;
  padding: 16px;
}

#preview-controls button {
  padding: 10px 14px;
  border: 0;
  border-radius: 20px;
  background: #333;
  color: inherit;
  font: inherit;
  text-align: left;
  cursor: pointer;
}

#preview-controls a {
  color: inherit;
  text-decoration: underline;
}

/* On a wide window the app runs in a frame, with the controls beside it. */
body:has(#phone) {
  display: flex;
  gap: 32px;
  align-items: center;
  justify-content: center;
  background: #dcdce0;
}

#phone {
  width: 390px;
  height: min(844px, 100% - 32px);
  border: 0;
  border-radius: 24px;
  background: white;
}

#phone + #preview-controls {
  position: static;
  border-radius: 16px;
}

#phone + #preview-controls summary {
  display: none;
}
