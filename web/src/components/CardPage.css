.card-page {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
}

.card-page-band {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: clamp(16px, 5vh, 48px) 24px calc(clamp(16px, 5vh, 48px) + 32px);
  background: var(--accent);
  color: var(--on-accent);
  font-size: var(--text-26);
  font-weight: 700;
  letter-spacing: -0.03em;
}

.card-page-panel {
  display: grid;
  flex: 1;
  align-content: start;
  gap: 20px;
  margin-top: -32px;
  padding: 32px 24px;
  border-radius: 32px 32px 0 0;
  background: var(--surface);
}

.card-page-emblem {
  display: grid;
  place-items: center;
  width: 64px;
  height: 64px;
  border-radius: 20px;
}

.card-page h1 {
  font-size: var(--text-26);
  letter-spacing: -0.03em;
  line-height: 1.2;
}

.card-page-lead {
  margin-top: 8px;
  color: var(--muted);
}

@media (min-width: 560px) {
  .card-page-band {
    justify-content: center;
    padding-block: 8vh calc(5vh + 96px);
  }

  .card-page-panel {
    flex: none;
    width: 480px;
    margin: -96px auto 48px;
    padding: 40px;
    border-radius: 32px;
  }
}
