.request-mark {
  flex: none;
  padding: 4px;
  border-radius: 8px;
  background: var(--accent);
  color: var(--on-accent);
}

.request-title {
  flex: 1;
  margin-left: 12px;
  line-height: 1.35;
}

.request-title h1 {
  width: fit-content;
  max-width: 100%;
  letter-spacing: -0.02em;
}

.request-title p {
  color: var(--muted);
  font-size: var(--text-12);
}

.request-details {
  display: grid;
  gap: 24px;
}

.request-details h2 {
  margin-bottom: 6px;
}

.request-details :is(bdi, time) {
  font-weight: 600;
}

.request-details blockquote {
  margin-top: 12px;
  padding: 12px 16px;
  border-radius: 4px 16px 16px;
  background: var(--canvas);
  font-size: var(--text-14);
  white-space: pre-wrap;
}

.request-party {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  line-height: 1.35;
}

.request-standing {
  flex: none;
  padding: 4px 10px;
  border-radius: 999px;
  font-size: var(--text-12);
  font-weight: 700;
}

.request-options button {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  min-height: 50px;
  border-top-width: 1px;
  font-size: var(--text-14);
  font-weight: 600;
}

.request-options button:is(:hover, :active) {
  text-decoration: underline;
}

.request-decline {
  color: var(--danger);
}
