.reader {
  position: relative;
  grid-area: reader;
  container-type: size;
}

.reader-scroller {
  --gutter: clamp(8px, 2cqw, 24px);
  --fit-width: min(100% - 2 * var(--gutter), 880px);
  height: 100%;
  overflow: auto scroll;
  overflow-anchor: none;
  overscroll-behavior: contain;
  outline-offset: -2px;
  scroll-behavior: smooth;
  touch-action: pan-x pan-y;
}

.reader-column {
  box-sizing: content-box;
  width: var(--fit-width);
  margin-inline: auto;
  /* The room below lets the last line scroll clear of the zoom buttons. */
  padding: var(--gutter) var(--gutter) 40px;
}

.page {
  display: grid;
}

.page h2 {
  order: 1;
  padding: 6px 0 10px;
  color: var(--muted);
  font-size: var(--text-12);
  font-weight: 600;
  text-align: center;
}

.page-paper {
  position: relative;
  width: 100%;
  height: auto;
  border-radius: 4px;
  outline: 1px solid var(--line);
  background: var(--paper);
  color: var(--pen);
  forced-color-adjust: none;
}

.page-image {
  position: absolute;
  width: 100%;
  height: 100%;
  border-radius: inherit;
  pointer-events: none;
  user-select: none;
}

.page-skeleton {
  position: absolute;
  inset: 10% 12%;
  background: linear-gradient(var(--pen) 40%, transparent 0) 0 0 / 100% 4%;
  opacity: 0.07;
  animation: page-breathe 0.9s ease-in-out infinite alternate;
}

.page-failure {
  position: absolute;
  inset: 0;
  display: grid;
  place-content: center;
  gap: 12px;
}

.reader-zoom {
  position: absolute;
  right: clamp(12px, 3cqw, 32px);
  bottom: 12px;
  display: flex;
  border-width: 1px;
  border-radius: 999px;
  background: var(--surface);
}

/* With the keyboard open, the little room left belongs to the field. */
@container (max-height: 220px) and (max-width: 560px) {
  .reader-zoom {
    display: none;
  }
}

@keyframes page-breathe {
  to {
    opacity: 0.03;
  }
}
