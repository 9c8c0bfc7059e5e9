.banner {
  display: flex;
  gap: 8px;
  padding: 12px 16px;
  border-radius: 16px;
  font-size: var(--text-14);
  font-weight: 600;
  line-height: 1.35;
  text-align: start;
}
