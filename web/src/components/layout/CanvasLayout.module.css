.layout {
  display: grid;
  grid-template: 560px auto / minmax(0, 1fr);
  gap: 12px;
}

.panel {
  gap: 16px;
  overflow-y: auto;
}

.panel > * {
  flex-shrink: 0;
}

@media (min-width: 62em) {
  .layout {
    grid-template: max(540px, 100dvh - 250px) / minmax(0, 1fr) 370px;
  }
}
