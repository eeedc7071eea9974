.rating {
  display: flex;
}
.rating .star {
  position: relative;
  display: grid;
  padding: 6px;
  border-radius: 12px;
  color: var(--muted);
  font-size: 40px;
}
.rating input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}
.rating .star:has(:focus-visible) {
  outline: 3px solid #2563eb;
}
.rating path {
  fill: var(--accent);
  stroke: var(--accent-text);
  stroke-width: 1.25;
}
.rating:not(:has(:checked)) path,
.rating .star:has(:checked) ~ .star path {
  fill: none;
  stroke: currentColor;
}
