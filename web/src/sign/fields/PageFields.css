.field {
  position: absolute;
}

.field-own {
  --edge: color-mix(in srgb, var(--accent) 70%, var(--on-accent));
  border-radius: 3px;
  background: color-mix(in srgb, var(--accent) 14%, transparent);
  container-type: size;
}

.field-own:disabled {
  cursor: default;
  pointer-events: none;
}

.field-own:active {
  opacity: 0.7;
}

.field-own[data-prompt]::after {
  content: attr(data-prompt);
  position: absolute;
  inset: 0 2px;
  overflow: hidden;
  color: var(--on-accent);
  font-size: min(var(--text-14), 62cqh, 30cqw);
  font-weight: 700;
  line-height: 100cqh;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.field-required {
  outline: 1px solid var(--edge);
  background: color-mix(in srgb, var(--accent) 85%, transparent);
}

.field-optional {
  outline: 1px dashed var(--edge);
}

.field-own[aria-current='true'] {
  outline: 2px solid var(--pen);
  outline-offset: 1px;
}
