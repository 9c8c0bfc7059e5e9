.decision {
  display: grid;
  gap: 12px;
}

.decision-buttons {
  display: grid;
  grid-template-columns: auto 1fr;
  gap: 8px;
}

/* Its column gives it room enough, and at 320 wide its label needs all of it. */
.decision-buttons .button-primary {
  padding-inline: 8px;
}

.walk-bar {
  display: grid;
  gap: 6px;
}

.segments {
  display: flex;
  grid-column: 1 / -1;
  gap: 4px;
}

.segments span {
  flex: 1;
  height: 6px;
  border-radius: 3px;
  background: var(--line);
  transition: background-color 0.2s;
}

.segments .segment-done {
  background: var(--accent);
}

.walk-status {
  display: flex;
  align-items: center;
  min-height: 44px;
}

.walk-status p {
  flex: 1;
  color: var(--muted);
  font-size: var(--text-12);
  line-height: 1.35;
}

.walk-status strong {
  display: block;
  width: fit-content;
  color: var(--ink);
  font-size: var(--text-14);
}

.walk-status .icon-button {
  margin-inline: -10px 4px;
}

.walk-status .button {
  flex: none;
  margin-right: -12px;
}

.walk-controls {
  display: flex;
  align-items: end;
  gap: 8px;
}

.walk-control {
  flex: 999 1 0;
}

.walk-onward {
  flex: 1 0 auto;
  min-width: 92px;
}

/* Wide enough that one tap too many on "Sign here" does not land on Finish. */
.walk-signed {
  display: grid;
  flex: 0 1 54%;
  grid-template-columns: auto 1fr;
  align-items: center;
  gap: 4px;
  margin-left: -8px;
}

.input.walk-checkbox {
  display: flex;
  align-items: center;
  gap: 12px;
  cursor: pointer;
}

.walk-checkbox input {
  flex: none;
  width: 24px;
  height: 24px;
  accent-color: var(--accent);
}

.walk-dropdown {
  position: relative;
}

.walk-dropdown .input {
  padding-right: 40px;
  appearance: none;
}

.walk-dropdown svg {
  position: absolute;
  inset: 0 12px 0 auto;
  margin-block: auto;
  pointer-events: none;
}

@media (min-width: 640px) {
  .decision,
  .walk-bar {
    grid-template-columns: 1fr min(420px, 55%);
    align-items: center;
    column-gap: 32px;
  }

  .walk-bar {
    row-gap: 12px;
  }
}
