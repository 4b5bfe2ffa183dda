.viewer {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
}

.stage {
  --photo-radius: 0;
  position: relative;
  display: flex;
  flex-direction: column;
  background: var(--viewer-background);
  color: #fff;
  user-select: none;
  -webkit-user-select: none;
}

.stage :focus-visible {
  outline-color: #fff;
}

.stage-controls {
  display: flex;
  gap: 8px;
  padding: 8px 12px;
}

.stage-controls > :first-child {
  margin-right: auto;
}

.stage-button {
  background: var(--viewer-control);
}

.stage-button[aria-disabled='true'] {
  color: var(--text-secondary);
  cursor: default;
}

/* The padding leaves room for a marker whose tip is on the photo's top edge. */
.viewport {
  --photo-max-height: 56svh;
  display: grid;
  place-content: center;
  margin-top: -44px;
  padding: 44px 0 8px;
  overflow: hidden;
  overflow: clip;
  container-type: inline-size;
  touch-action: pan-y;
}

.stage-controls > * {
  z-index: 1;
}

#placeholder {
  background: var(--viewer-control);
}

.viewport.is-zoomed {
  cursor: grab;
  touch-action: none;
}

.pin-link {
  outline: 0;
}

.pin-link .marker {
  filter: drop-shadow(0 1px 2px rgb(0 0 0 / 40%));
}

.pin-link circle {
  fill: transparent;
}

.pin-link[aria-current='true'] circle {
  fill: rgb(255 255 255 / 35%);
}

.pin-link:focus-visible circle {
  fill: rgb(0 0 0 / 60%);
  stroke: #fff;
  stroke-width: 2;
}

.filmstrip {
  display: grid;
  grid-template-columns: var(--control-size) minmax(0, 1fr) var(--control-size);
  align-items: center;
  gap: 8px;
  padding: 0 12px 8px;
}

.filmstrip ul {
  position: relative;
  display: flex;
  grid-column: 2;
  justify-self: center;
  gap: 8px;
  max-width: 100%;
  padding: 6px;
  overflow-x: auto;
  scrollbar-width: none;
}

.filmstrip li a,
.filmstrip img {
  display: block;
  border-radius: 8px;
}

.filmstrip img {
  width: 56px;
  height: 48px;
  background: var(--viewer-control);
  color: transparent;
  object-fit: cover;
  opacity: 0.55;
}

.filmstrip a:is(:hover, [aria-current='true']) img {
  opacity: 1;
}

.filmstrip [aria-current='true'] {
  box-shadow:
    0 0 0 2px var(--viewer-background),
    0 0 0 4px #fff;
}

@media (min-width: 600px) {
  .stage {
    --photo-radius: 8px;
    --marker-scale: 1.15;
  }

  .stage-controls {
    padding: 12px 24px;
  }

  .viewport {
    padding-inline: 24px;
  }

  .filmstrip {
    padding: 4px 24px 16px;
  }

  .filmstrip img {
    width: 76px;
    height: 64px;
  }
}

@media screen and (min-width: 960px) {
  .photo-page {
    height: 100dvh;
  }

  .viewer {
    flex: 1;
    grid-template: minmax(0, 1fr) / minmax(0, 1fr) 400px;
    min-height: 0;
  }

  .viewport {
    --photo-max-height: 100cqh;
    flex: 1;
    container-type: size;
  }

  .viewport:last-child {
    padding-bottom: 24px;
  }
}
