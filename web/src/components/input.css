.input {
  display: block;
  width: 100%;
  min-height: 50px;
  padding: 12px 16px;
  border-width: 1px;
  border-radius: 12px;
  background: var(--canvas);
  outline-offset: -2px;
  resize: none;
}

.input::placeholder {
  color: var(--muted);
}

.input[aria-invalid='true'] {
  border-color: var(--danger);
  background: var(--danger-tint);
  outline-color: var(--danger);
}

.input-label {
  display: block;
  margin-bottom: 6px;
  font-size: var(--text-12);
  font-weight: 700;
}

.input-error {
  min-height: 1.5em;
  margin-top: 4px;
  color: var(--danger);
  font-size: var(--text-12);
  font-weight: 600;
}
