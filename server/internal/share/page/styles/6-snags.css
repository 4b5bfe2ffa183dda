.photo {
  position: relative;
  display: block;
}

.photo > img,
.pins {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}

.photo > img {
  border-radius: var(--photo-radius);
  color: transparent;
}

/* The photo is as large as fits in the nearest size container. */
.drawing {
  position: relative;
  display: block;
  width: auto;
  max-width: 100cqw;
  height: auto;
  max-height: var(--photo-max-height, 100cqh);
  fill: none;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.pins,
.pins svg,
.marker-icon {
  overflow: visible;
}

/* --zoom is the viewer's scale. Dividing by it keeps a marker's size on screen. */
.pins svg > * {
  transform: scale(calc(var(--marker-scale, 1) / var(--zoom, 1)));
}

.marker {
  fill: var(--accent);
  font-size: 15px;
  font-weight: 600;
  text-anchor: middle;
}

.marker text {
  fill: #fff;
}

.marker-resolved {
  fill: var(--success);
  color: var(--success);
}

.marker-readyToCheck {
  fill: var(--warning);
  color: var(--text);
}

.marker-readyToCheck text {
  fill: var(--text);
}

.marker-icon {
  flex: none;
  width: 34px;
  height: 39px;
  filter: drop-shadow(0 1px 2px rgb(0 0 0 / 25%));
}

.snag-list li + li,
.snag-thread + .snag-thread {
  border-top: 1px solid var(--divider);
}

.snag-row {
  display: flex;
  align-items: center;
  gap: 14px;
  padding: 12px 0;
}

.snag-row-text {
  display: grid;
  flex: 1;
  justify-items: start;
  min-width: 0;
}

.snag-row .snag-row-text {
  gap: 3px;
}

.snag-row b {
  color: var(--text);
}

.snag-title {
  font-weight: 600;
  line-height: 1.3;
}

.snag-row:hover .snag-title {
  text-decoration: underline;
}

.comment-count {
  position: relative;
  margin-left: 6px;
  white-space: nowrap;
}

.comment-count .icon {
  width: 14px;
  height: 14px;
  margin-right: 3px;
  vertical-align: -2px;
}

.crop {
  flex: none;
  width: 76px;
  height: 76px;
  overflow: hidden;
  border-radius: 12px;
  background: var(--surface);
}

.crop img {
  width: 100%;
  height: 100%;
  object-fit: cover;
  object-position: var(--x, 0%) var(--y, 0%);
  transform: scale(2);
  transform-origin: var(--x, 0%) var(--y, 0%);
}

.crop-x1 {
  --x: 25%;
}

.crop-x2 {
  --x: 50%;
}

.crop-x3 {
  --x: 75%;
}

.crop-x4 {
  --x: 100%;
}

.crop-y1 {
  --y: 25%;
}

.crop-y2 {
  --y: 50%;
}

.crop-y3 {
  --y: 75%;
}

.crop-y4 {
  --y: 100%;
}
