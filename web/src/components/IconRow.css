.icon-row {
  display: flex;
  gap: 12px;
  padding: 16px;
  border-width: 1px;
  border-radius: 16px;
}

.icon-row-tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 42px;
  height: 42px;
  border-radius: 12px;
  background: var(--subtle);
}

.icon-row-title {
  font-weight: 700;
  line-height: 1.35;
}
