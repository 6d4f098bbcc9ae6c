.header :focus-visible {
  outline: 2px solid var(--color-surface);
}

.link {
  padding: 11px 16px;
  border-radius: var(--mantine-radius-md);
  color: var(--color-icon-tile);
  font-size: var(--mantine-font-size-sm);
  font-weight: 500;
  text-decoration: none;
  white-space: nowrap;
}

.link:hover {
  background: var(--color-brand-pressed);
}

.link[aria-current='page'] {
  background: color-mix(in srgb, var(--color-surface) 16%, var(--color-brand));
  color: var(--color-surface);
}
