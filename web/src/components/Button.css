.button,
.icon-button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  border-radius: 999px;
  transition:
    scale 0.1s,
    background-color 0.1s;
}

.button {
  gap: 8px;
  min-height: 50px;
  padding: 8px 20px;
  color: var(--ink);
  font-weight: 700;
  line-height: 1.2;
  text-align: center;
  text-decoration: none;
  overflow-wrap: normal;
}

.icon-button {
  flex: none;
  width: 44px;
  height: 44px;
}

.button-primary {
  background: var(--accent);
  color: var(--on-accent);
}

.button-secondary {
  border-width: 1px;
  background: var(--canvas);
}

.button-destructive {
  background: var(--danger);
  color: var(--surface);
}

.button-quiet {
  min-height: 44px;
  padding-inline: 12px;
  font-size: var(--text-14);
}

@media (hover: hover) {
  :is(.button-primary, .button-destructive):hover {
    filter: brightness(0.96);
  }

  :is(.button-secondary, .button-quiet, .icon-button):hover {
    background: var(--subtle);
  }
}

:is(.button, .icon-button):active:not(:disabled) {
  opacity: 0.8;
  scale: 0.97;
}

.button:disabled {
  background: var(--line);
  color: var(--muted);
  cursor: default;
}

.icon-button:disabled {
  background: none;
  opacity: 0.3;
  cursor: default;
}
