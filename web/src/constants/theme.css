body {
  background: var(--color-background);
  overflow-wrap: anywhere;
}

.mantine-Input-wrapper {
  --input-height-sm: 2.75rem;
  --input-padding-y-sm: 0.625rem;
}

.mantine-Input-wrapper:not([data-error]) {
  --input-bd: var(--color-disabled);
  --input-bd-focus: var(--color-selection);
}

/* iOS zooms the page when a focused field has text below 16 px. */
@media (pointer: coarse) {
  .mantine-Input-input {
    font-size: 1rem;
  }
}

.mantine-NativeSelect-input {
  padding-right: 1.75rem;
  text-overflow: ellipsis;
}

.mantine-InputWrapper-label {
  margin-bottom: 4px;
  font-weight: 500;
}

.mantine-InputWrapper-description,
.mantine-InputWrapper-error {
  font-size: 0.8125rem;
  line-height: 1.35;
}

.mantine-Badge-root {
  flex-shrink: 0;
  letter-spacing: 0;
}

.mantine-Badge-label {
  overflow: visible;
}

.mantine-Menu-item {
  min-height: 2.75rem;
}

.mantine-Modal-title {
  font-size: 1.125rem;
  font-weight: 500;
  line-height: 1.3;
}

.mantine-SegmentedControl-root {
  background: var(--color-divider);
}

.mantine-SegmentedControl-label {
  padding-block: 0.45rem;
  color: var(--color-text);
  font-weight: 400;
}

.mantine-SegmentedControl-label[data-active] {
  color: var(--color-brand);
  font-weight: 500;
}

.mantine-Table-table {
  --table-border-color: var(--color-divider);
  --table-hover-color: var(--color-background);
}

.mantine-Table-thead .mantine-Table-th {
  color: var(--color-secondary-text);
  font-size: 0.8125rem;
  font-weight: 500;
  white-space: nowrap;
}
