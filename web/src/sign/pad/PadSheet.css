.pad,
.type-pad {
  display: grid;
  gap: 12px;
}

.pad-tools {
  display: flex;
  align-items: center;
}

.pad-methods {
  display: flex;
  flex: 0 1 176px;
  margin-right: auto;
  border-radius: 999px;
  background: var(--subtle);
}

.pad-methods button {
  flex: 1;
  min-height: 44px;
  border: 4px solid var(--subtle);
  border-radius: inherit;
  color: var(--muted);
  font-size: var(--text-14);
  font-weight: 700;
}

.pad-methods [aria-pressed='true'] {
  box-shadow: inset 0 0 0 1px var(--line);
  background: var(--surface);
  color: var(--ink);
}

.pad-adopt p {
  color: var(--muted);
  font-size: var(--text-12);
}

.draw-pad,
.hand {
  --faint-pen: color-mix(in srgb, var(--pen) 25%, var(--paper));
  box-shadow: inset 0 0 0 1px var(--faint-pen);
  background: var(--paper);
  color: var(--pen);
  forced-color-adjust: none;
}

.draw-pad {
  position: relative;
  align-self: start;
  border-radius: 16px;
  cursor: crosshair;
  touch-action: none;
  user-select: none;
}

/* The line to sign on. */
.draw-pad::before {
  content: '';
  position: absolute;
  inset: auto 7% 24%;
  border-bottom: 1px solid var(--faint-pen);
}

.draw-pad span {
  position: absolute;
  inset: 79% 0 auto;
  color: color-mix(in srgb, var(--pen) 65%, var(--paper));
  font-size: var(--text-12);
  text-align: center;
}

.draw-pad svg {
  position: relative;
  width: 100%;
}

.hands {
  display: grid;
  gap: 8px;
}

.hand {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  padding: 4px 16px;
  border-radius: 12px;
}

.hand::before {
  content: '';
  flex: none;
  width: 20px;
  height: 20px;
  border: 1.5px solid var(--pen);
  border-radius: 50%;
}

.hand > span {
  position: relative;
  flex: 0 1 300px;
  margin-inline: auto;
}

.hand:has(:checked) {
  box-shadow: inset 0 0 0 2px var(--accent);
  background: color-mix(in srgb, var(--accent) 14%, var(--paper));
}

.hand:has(:checked)::before {
  border-width: 6px;
}

/* A phone on its side: the pad takes the height, and the rest stands beside. */
@media (min-width: 560px) and (max-height: 520px) {
  .pad {
    grid-template:
      'pad tools' auto
      'pad adopt' 1fr / minmax(0, calc(200dvh - 200px)) minmax(220px, 1fr);
    column-gap: 20px;
  }

  .draw-pad,
  .type-pad {
    grid-area: pad;
  }

  .pad-adopt {
    grid-area: adopt;
    align-self: end;
  }

  .pad:has(.type-pad) {
    grid-template-columns: 1fr 220px;
  }

  .hand {
    padding-block: 0;
  }
}
