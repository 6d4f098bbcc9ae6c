/* The client's link covers its row, below the row's menu button. */
tr:has(.rowLink),
tr:has(.rowLink) button {
  position: relative;
}

tr:has(.rowLink:hover) {
  background: var(--color-background);
}

.rowLink::after {
  content: '';
  position: absolute;
  inset: 0;
}
