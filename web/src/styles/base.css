/* Layered, so that a component's own rules win in whatever order they load. */
@layer base {
  :root {
    color-scheme: light dark;
    --text-12: 0.75rem;
    --text-14: 0.875rem;
    --text-16: 1rem;
    --text-18: 1.125rem;
    --text-26: 1.625rem;
  }

  *,
  ::before,
  ::after {
    box-sizing: border-box;
    min-width: 0;
    margin: 0;
    padding: 0;
    border: 0 solid var(--line);
  }

  body {
    background: var(--canvas);
    color: var(--ink);
    font:
      500 var(--text-16) / 1.5 'Manrope Variable',
      system-ui,
      sans-serif;
    /* Manrope would turn "section 7(c)" into "section 7©". */
    font-variant-ligatures: no-common-ligatures;
    overflow-wrap: anywhere;
    -webkit-tap-highlight-color: transparent;
    text-size-adjust: 100%;
  }

  button,
  input,
  select,
  textarea {
    background: none;
    color: inherit;
    font: inherit;
  }

  button,
  select {
    cursor: pointer;
    touch-action: manipulation;
  }

  h1,
  h2,
  h3 {
    font-size: inherit;
    font-weight: 700;
  }

  ul {
    list-style: none;
  }

  svg,
  img {
    display: block;
    flex: none;
  }

  :focus-visible,
  .choice:has(:focus-visible) {
    outline: 2px solid var(--ink);
    outline-offset: 2px;
  }

  [tabindex='-1']:focus-visible {
    outline: none;
  }

  /* A label that stands for the invisible input stretched over it. */
  .choice {
    position: relative;
  }

  .choice > input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    opacity: 0;
    cursor: pointer;
  }

  .stack {
    display: grid;
    gap: 12px;
  }

  .muted {
    color: var(--muted);
    font-size: var(--text-14);
  }

  .eyebrow {
    color: var(--muted);
    font-size: var(--text-12);
    font-weight: 700;
    letter-spacing: 0.06em;
    text-transform: uppercase;
  }

  .link {
    color: var(--ink);
    font-weight: 700;
    text-decoration: underline;
    text-underline-offset: 3px;
  }

  .one-line {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  .screen-reader-only {
    position: absolute;
    width: 1px;
    height: 1px;
    overflow: hidden;
    clip-path: inset(50%);
    white-space: pre;
  }
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
    scroll-behavior: auto !important;
  }
}
