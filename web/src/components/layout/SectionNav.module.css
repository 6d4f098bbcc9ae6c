.nav {
  display: flex;
  flex: none;
  gap: 2px;
  padding: 4px;
  overflow-x: auto;
  border-radius: var(--mantine-radius-lg);
  background: var(--color-surface);
  scrollbar-width: thin;
}

.link {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  padding: 0 14px;
  border-radius: var(--mantine-radius-md);
  color: var(--color-secondary-text);
  font-size: var(--mantine-font-size-sm);
  font-weight: 500;
  text-decoration: none;
  white-space: nowrap;
}

.link:hover {
  background: var(--color-background);
  color: var(--color-text);
}

.link[aria-current='page'] {
  background: var(--color-brand-tint);
  color: var(--color-brand);
}

@media (min-width: 62em) {
  .nav[data-vertical] {
    flex-direction: column;
    align-self: flex-start;
    width: 228px;
    padding: 8px;
  }

  .nav[data-vertical] .link {
    gap: 12px;
  }
}
