@page {
  size: A4;
  margin: 14mm;
}

@media print {
  :root {
    --page-padding: 0px;
    font-size: 13px;
    print-color-adjust: exact;
    -webkit-print-color-adjust: exact;
  }

  body {
    display: block;
    min-height: 0;
  }

  .bar > :not(.brand),
  .toolbar,
  .gallery-links,
  .banner:not(.banner-success),
  .form,
  .button,
  .icon-button,
  .stage-controls,
  .filmstrip,
  .sheet,
  .toast {
    display: none !important;
  }

  .bar {
    height: 56px;
  }

  .content {
    max-width: none;
    padding-top: 16px;
  }

  .snag-list,
  .comments-tab {
    margin-top: 16px;
  }

  .tiles {
    grid-template-columns: repeat(2, minmax(0, 1fr));
    gap: 0 20px;
  }

  /* The padding keeps a marker at the top of a photo on the same sheet. */
  .tile {
    padding-top: 32px;
    --photo-radius: 8px;
    --marker-scale: 0.7;
  }

  .tile-portrait .tile-frame {
    aspect-ratio: 4 / 3;
  }

  .tile-canvas {
    inset: 0;
    padding: 0;
    content-visibility: visible;
  }

  .print-legend {
    display: block !important;
  }

  .print-legend li {
    display: grid;
    grid-template-columns: 2ch 1fr auto;
    align-items: baseline;
    gap: 6px;
    margin-top: 4px;
  }

  .tile,
  .snag-row,
  .comment,
  .fix-photo {
    break-inside: avoid;
  }

  .section-title {
    break-after: avoid;
  }

  .stage {
    background: none;
  }

  .viewport {
    --photo-max-height: 130mm;
    --zoom: 1 !important;
    margin: 0;
    padding-inline: 0;
  }

  .viewport .photo {
    transform: none !important;
  }

  .pin-link[aria-current] circle {
    fill: transparent;
  }

  .panel {
    display: block;
    max-width: none;
    padding-inline: 0;
  }

  .snag::details-content {
    content-visibility: visible;
  }

  .snag[open] {
    padding: 0;
    background: none;
  }

  .fix-photo {
    width: 70mm;
  }

  .footer {
    padding: 24px 0 0;
  }
}
