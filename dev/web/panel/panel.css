#panel {
  display: grid;
  align-content: start;
  gap: 12px;
  box-sizing: border-box;
  padding: 12px;
  font:
    13px/1.45 system-ui,
    sans-serif;
  overflow-wrap: anywhere;

  section {
    display: grid;
    gap: 8px;
    min-width: 0;
    padding: 12px;
    border-radius: 8px;
    background: Canvas;
  }

  h2,
  p,
  pre {
    margin: 0;
    font: inherit;
    white-space: pre-wrap;
  }

  h2 {
    font-weight: 700;
  }

  label {
    display: flex;
    align-items: center;
    gap: 6px;
  }

  select,
  textarea,
  button {
    box-sizing: border-box;
    width: 100%;
    max-height: 120px;
    padding: 6px;
    font: inherit;
  }

  .warning {
    padding: 8px;
    border-radius: 6px;
    color: light-dark(#7a3600, #ffb870);
    background: light-dark(#fff1e7, #3a2a1c);
    font-weight: 600;
  }

  @media (min-width: 820px) {
    position: absolute;
    inset: -10px auto -10px calc(100% + 36px);
    width: 350px;
    padding: 0;
    overflow-y: auto;
  }
}
