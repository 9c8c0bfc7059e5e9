.sheet[open] {
  position: fixed;
  inset: var(--visible-top, 0) 0 auto;
  display: flex;
  align-items: end;
  justify-content: center;
  width: 100%;
  max-width: none;
  height: var(--visible-height, 100dvh);
  max-height: none;
  padding-top: 12px;
  overflow: clip;
  background: none;
  color: inherit;
}

.sheet::backdrop {
  background: rgb(0 0 0 / 60%);
}

.sheet-panel {
  display: flex;
  flex-direction: column;
  width: 100%;
  max-height: 100%;
  border-top-width: 1px;
  border-radius: 16px 16px 0 0;
  background: var(--surface);
  animation: sheet-rise 0.2s ease-out;
}

.sheet-header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 16px 16px 8px 20px;
  font-size: var(--text-18);
  letter-spacing: -0.02em;
  line-height: 1.25;
}

.sheet-header .icon-button {
  background: var(--canvas);
}

.sheet-body {
  padding: 4px 20px 20px;
  overflow-y: auto;
  overscroll-behavior: contain;
}

.sheet-footer {
  padding: 16px 20px 20px;
  border-top-width: 1px;
}

@media (min-width: 560px) {
  .sheet[open] {
    align-items: center;
    padding: 8px;
  }

  .sheet-panel {
    max-width: 560px;
    max-height: min(100%, 720px);
    border-width: 1px;
    border-radius: 20px;
  }
}

@media (min-width: 560px) and (max-height: 520px) {
  .sheet-panel {
    max-width: 800px;
  }

  .sheet-header {
    padding-block: 8px 4px;
  }
}

@keyframes sheet-rise {
  from {
    translate: 0 32px;
  }
}
