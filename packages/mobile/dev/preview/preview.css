/* A build resolves light-dark() where it is declared: these set color-scheme. */
.desktop-layout,
.system-dialog {
  --text: light-dark(#000, #fff);
  --secondary-text: light-dark(#636368, #aeaeb2);
  --border: light-dark(#d8d8dc, #48484a);
  --primary: light-dark(#0761e0, #4da3ff);
  --error: light-dark(#d70015, #ff6961);
}

:root {
  --status-bar-height: 47px;
  --home-bar-height: 34px;
  --system-font:
    -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial,
    sans-serif;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  font-family: var(--system-font);
}

#root {
  display: flex;
  flex-direction: column;
}

/* On Linux, system-ui is a desktop font that is much wider than a phone's. */
[style*='system-ui'] {
  font-family: var(--system-font) !important;
}

/* A page cannot set env(safe-area-inset-*), so this overrides its use. */
[style*='safe-area-inset-top'] {
  padding: var(--status-bar-height) 0 var(--home-bar-height) !important;
}

/* The blend mode keeps the bars visible on both light and dark screens. */
.status-bar,
.home-bar {
  position: fixed;
  z-index: 10000;
  color: #fff;
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--status-bar-height);
  padding: 0 28px 0 34px;
  font-size: 15px;
  font-weight: 500;

  &::before {
    content: attr(data-time);
  }
}

.home-bar {
  inset: auto 0 8px;
  width: 134px;
  height: 5px;
  margin: auto;
  border-radius: 3px;
  background: currentColor;
}

/* A phone draws no focus ring. The field's own border shows the focus. */
input:focus,
[tabindex='-1']:focus {
  outline: none;
}

/* On a phone, a screen under another keeps its layout. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* react-native-web ignores thumbColor while a switch is on. */
div:has(+ input[role='switch']) {
  background-color: #fff !important;
}
