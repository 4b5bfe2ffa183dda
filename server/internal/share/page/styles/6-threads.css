.thread {
  display: grid;
  gap: 14px;
}

.comment {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  gap: 10px;
}

.comment-header {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 2px 6px;
}

.comment-text {
  width: fit-content;
  margin-top: 2px;
  white-space: pre-line;
}

.avatar {
  display: grid;
  place-items: center;
  width: 34px;
  height: 34px;
  border-radius: 50%;
  background: var(--accent-text);
  color: #fff;
  font-size: 0.8125rem;
  font-weight: 600;
}

.avatar-1 {
  background: #1f6f8b;
}

.avatar-2 {
  background: #5b4bc4;
}

.avatar-3 {
  background: var(--success);
}

.snag-thread {
  padding-bottom: 16px;
}

.fix-photo {
  position: relative;
}

.fix-photo img {
  display: block;
  width: 100%;
  aspect-ratio: 4 / 3;
  border-radius: 12px;
  background: var(--divider);
  object-fit: contain;
}

.fix-photo figcaption {
  position: absolute;
  bottom: 8px;
  left: 8px;
  padding: 4px 12px;
  border-radius: 999px;
  background: #fff;
  font-size: 0.8125rem;
  font-weight: 600;
}
