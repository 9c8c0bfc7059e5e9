.code-input {
  position: relative;
  display: flex;
  gap: 8px;
}

.code-input input {
  position: absolute;
  inset: 0;
  width: 100%;
  color: transparent;
  caret-color: transparent;
  outline: none;
}

.code-input input::selection {
  background: transparent;
}

.code-box {
  display: grid;
  flex: 1;
  place-items: center;
  height: 56px;
  border-width: 1px;
  border-radius: 12px;
  background: var(--canvas);
  font-size: 1.5rem;
  font-weight: 700;
}

.code-input [aria-invalid='true'] ~ .code-box {
  border-color: var(--danger);
  background: var(--danger-tint);
}

.code-input :focus ~ .code-box-next {
  border: 2px solid var(--ink);
}
