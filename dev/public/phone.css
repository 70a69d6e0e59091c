:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
}

@media (max-height: 700px) {
  :root {
    --inset-top: 24px;
    --inset-bottom: 16px;
  }
}

/* A desktop browser has no safe area. This matches the element from which the insets are measured. */
body > div[style*='safe-area-inset-top'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

html,
body,
#root {
  height: 100%;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
}

* {
  scrollbar-width: none;
}

.system-overlay {
  font-family: -apple-system, 'Segoe UI', Roboto, Arial, sans-serif;
}

.system-overlay > * {
  position: fixed;
  z-index: 10000;
}

.status-bar-clock {
  top: 0;
  left: 32px;
  font-size: 15px;
  font-weight: 600;
  line-height: var(--inset-top);
  pointer-events: none;
}

.status-bar-clock::before {
  content: '9:41';
}

.home-indicator {
  inset: auto 33% calc(var(--inset-bottom) / 4);
  height: 4px;
  border-radius: 2px;
  background: #8a939b;
  pointer-events: none;
}

.system-banner {
  inset: var(--inset-top) 8px auto;
  display: grid;
  grid-template-columns: 38px 1fr;
  gap: 1px 10px;
  width: calc(100% - 16px);
  padding: 12px 14px;
  border: 0;
  border-radius: 20px;
  background: #2c3640;
  box-shadow: 0 8px 24px #0006;
  color: white;
  font: inherit;
  font-size: 14px;
  text-align: left;
  cursor: pointer;
}

.system-banner::before {
  content: attr(data-title);
  font-weight: 600;
}

.system-banner::after {
  content: attr(data-body);
}

.system-banner img {
  grid-area: 1 / 1 / span 2;
  width: 38px;
  border-radius: 9px;
}
