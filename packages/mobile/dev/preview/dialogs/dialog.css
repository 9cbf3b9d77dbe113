.system-dialog {
  width: 290px;
  padding: 0;
  border: 0;
  border-radius: 14px;
  color-scheme: light dark;
  background: light-dark(#f5f5f7, #2c2c2e);
  color: var(--text);
  text-align: center;
  pointer-events: auto;

  &::backdrop {
    background: rgb(0 0 0 / 40%);
  }
  h2 {
    margin: 20px 16px 6px;
    outline: none;
    font-size: 17px;
    font-weight: 600;
  }
  p {
    margin: 0 16px 20px;
    font-size: 13px;
    line-height: 18px;
    overflow-wrap: anywhere;
    white-space: pre-line;
  }
  input {
    margin: 8px 0 20px;
    padding: 10px 12px;
    border: 0;
    border-radius: 8px;
    font: inherit;
  }
  footer {
    display: flex;
    border-top: 1px solid var(--border);
  }
  button {
    flex: 1;
    min-height: 44px;
    padding: 8px;
    border: 0;
    background: none;
    color: var(--primary);
    font: inherit;
    font-size: 17px;
    cursor: pointer;
    outline-offset: -4px;
  }
  button:active {
    background: var(--border);
  }
  button[type='submit'] {
    border-left: 1px solid var(--border);
    font-weight: 600;
  }
  button[data-destructive='true'] {
    color: var(--error);
  }
}
