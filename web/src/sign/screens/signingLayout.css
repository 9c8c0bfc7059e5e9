/* sign.html uses these names too, to place page 1 before any script runs. */
.signing {
  position: fixed;
  inset: var(--visible-top, 0) 0 auto;
  display: grid;
  grid-template:
    'header header' auto
    'details reader' minmax(0, 1fr)
    'details footer' auto / auto minmax(0, 1fr);
  height: var(--visible-height, 100dvh);
  container-type: size;
}

.signing-header {
  display: flex;
  grid-area: header;
  align-items: center;
  height: 3.75rem;
  padding: 0 4px 0 16px;
  border-bottom-width: 1px;
  background: var(--surface);
}

.signing-more {
  display: contents;
}

.signing-details {
  display: none;
  grid-area: details;
  width: 320px;
  padding: 24px;
  overflow-y: auto;
  border-right-width: 1px;
  background: var(--surface);
}

.signing-footer {
  display: grid;
  grid-area: footer;
  grid-template-columns: minmax(0, 880px);
  justify-content: center;
  gap: 12px;
  padding: 12px 16px 16px;
  border-top-width: 1px;
  background: var(--surface);
}

/* With the keyboard open, the header gives its room to the field. */
@container (max-height: 420px) {
  .signing:has(.signing-footer .input:focus) .signing-header {
    display: none;
  }

  .signing-footer {
    padding-block: 8px;
  }
}

@media (min-width: 1100px) {
  .signing-header {
    padding-inline: 24px 16px;
  }

  .signing-details {
    display: block;
  }

  .signing-more {
    display: none;
  }
}
