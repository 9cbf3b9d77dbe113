.desktop-layout {
  --control-background: light-dark(#eeeef2, #2c2c2e);
  display: flex;
  align-items: center;
  justify-content: center;
  gap: min(48px, 3vw);
  height: 100%;
  padding: 0 12px;
  color-scheme: light dark;
  background: light-dark(#e9eaef, #0e0e10);
  color: var(--text);
}

.phone-frame {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 44px);
  border: 10px solid light-dark(#16161a, #3a3a3e);
  border-radius: 52px;
  box-shadow: 0 20px 50px rgb(0 0 0 / 25%);
}

#panel {
  flex: 0 1 450px;
  max-height: 100%;
  overflow-y: auto;
  font-size: 13px;

  section {
    margin: 12px 0;
    padding: 14px 16px;
    border-radius: 16px;
    background: light-dark(#fff, #1c1c1e);
  }
  h2 {
    margin: 0 0 10px;
    color: var(--secondary-text);
    font-size: 11px;
    letter-spacing: 0.06em;
    text-transform: uppercase;
  }
  button,
  input {
    border: 0;
    color: inherit;
    font: inherit;
    accent-color: var(--primary);
  }
  button {
    cursor: pointer;
    white-space: nowrap;
  }
  [role='alert'] {
    margin: 8px 0 0;
    color: var(--error);
  }

  .panel-row {
    display: grid;
    grid-template-columns: 92px 1fr;
    align-items: center;
    margin-top: 6px;

    input {
      min-width: 0;
      padding: 7px 10px;
      border-radius: 8px;
      background: var(--control-background);
    }
  }

  .segmented-control {
    display: flex;
    padding: 2px;
    border-radius: 8px;
    background: var(--control-background);

    button {
      flex: 1;
      padding: 5px 2px;
      border-radius: 6px;
      background: none;
      color: var(--secondary-text);
    }
    [aria-pressed='true'] {
      background: light-dark(#fff, #55555a);
      box-shadow: 0 1px 2px rgb(0 0 0 / 15%);
      color: var(--text);
      font-weight: 500;
    }
  }

  .fault-grid {
    display: grid;
    grid-template-columns: repeat(auto-fill, minmax(132px, 1fr));
    gap: 8px 4px;

    label {
      display: flex;
      align-items: center;
      gap: 6px;
    }
    input {
      margin: 0;
    }
  }

  .panel-status {
    display: flex;
    align-items: center;
    gap: 8px;

    p {
      flex: 1;
      margin: 0;
      font-weight: 500;
      overflow-wrap: anywhere;
    }
    small {
      display: block;
      margin-top: 2px;
      color: var(--secondary-text);
      font-size: 12px;
      font-weight: 400;
    }
    button {
      padding: 8px 12px;
      border-radius: 8px;
      background: var(--control-background);
      color: var(--primary);
      font-weight: 500;
    }
  }
}
