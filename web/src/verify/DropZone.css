.drop-zone {
  display: grid;
  justify-items: center;
  padding: 36px 16px;
  border: 2px dashed color-mix(in srgb, var(--muted) 45%, transparent);
  border-radius: 20px;
  background: var(--canvas);
}

.drop-zone:hover,
.drop-zone-hover {
  border-color: var(--warning);
}

.drop-zone-tile {
  display: grid;
  place-items: center;
  width: 56px;
  height: 56px;
  margin-bottom: 12px;
  border-radius: 50%;
  background: var(--accent);
  color: var(--on-accent);
}
