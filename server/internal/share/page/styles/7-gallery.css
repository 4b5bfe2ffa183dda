.summary {
  display: grid;
  gap: 16px 48px;
}

.summary h1 {
  margin-top: 2px;
}

.summary-progress {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 8px;
}

.toolbar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 16px;
  margin: 18px 0 16px;
}

.toolbar .segments {
  width: 100%;
}

#print-button {
  display: none;
}

.gallery-links {
  display: flex;
  gap: 8px;
  margin: -4px calc(-1 * var(--page-padding)) 12px;
  padding: 4px var(--page-padding);
  overflow-x: auto;
  scrollbar-width: thin;
}

.section-title {
  margin: 28px 0 12px;
  scroll-margin-top: 16px;
}

:is(.toolbar, .gallery-links) + .section-title,
.comments-tab .section-title {
  margin-top: 8px;
}

.tiles {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 20px;
}

.tile {
  --photo-radius: 16px;
  --marker-scale: 0.85;
  scroll-margin-block: 20vh;
}

.tile > a {
  display: block;
  border-radius: var(--photo-radius);
}

.tile > a:is(:hover, :active) img {
  filter: brightness(0.94);
}

.tile-frame {
  position: relative;
  display: block;
  aspect-ratio: 4 / 3;
  border-radius: var(--photo-radius);
  background: var(--surface);
}

.tile-portrait .tile-frame {
  aspect-ratio: 3 / 4;
}

/* Off-screen tiles skip layout. That also clips, so the canvas has room for markers at the edges. */
.tile-canvas {
  position: absolute;
  inset: -44px -20px;
  display: grid;
  place-content: center;
  padding: 44px 20px;
  container-type: size;
  content-visibility: auto;
  pointer-events: none;
}

.tile-canvas img {
  pointer-events: auto;
}

.tile-caption {
  display: block;
  margin-top: 10px;
  font-weight: 600;
}

.comments-tab {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 24px 48px;
}

#general-thread:not(:has(*)) {
  display: none;
}

@media (min-width: 600px) {
  .summary {
    grid-template-columns: minmax(0, 1fr) 280px;
    align-items: end;
  }

  .summary h1 {
    font-size: 2.25rem;
  }

  .toolbar {
    margin: 24px 0;
  }

  .toolbar .chips {
    margin-right: auto;
  }

  .toolbar .segments {
    width: auto;
  }

  #print-button {
    display: inline-flex;
  }

  .tiles {
    grid-template-columns: repeat(2, minmax(0, 1fr));
    gap: 28px 20px;
  }

  .tile-portrait .tile-frame {
    aspect-ratio: 4 / 3;
  }

  .tile-portrait img {
    border-radius: 0;
  }
}

@media (min-width: 1024px) {
  .tiles {
    grid-template-columns: repeat(3, minmax(0, 1fr));
  }

  .comments-tab,
  .gallery-page .snag-list {
    display: grid;
    grid-template-columns: repeat(2, minmax(0, 1fr));
    column-gap: 48px;
  }

  .gallery-page .snag-list li {
    border-top: 1px solid var(--divider);
  }
}
