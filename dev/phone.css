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

* {
  scrollbar-width: none;
}

.system-overlay {
  font-family: -apple-system, 'Segoe UI', Roboto, Arial, sans-serif;
}

.system-overlay::before,
.system-overlay::after,
.system-overlay > * {
  position: fixed;
  z-index: 10000;
}

/* The clock: the first copy inverts the screen under it, and the second turns the result gray. */
.system-overlay::before,
.system-overlay::after {
  content: '9:41';
  top: 0;
  left: 32px;
  color: white;
  font-size: 15px;
  font-weight: 600;
  line-height: var(--inset-top);
  mix-blend-mode: difference;
  pointer-events: none;
}

.system-overlay::after {
  mix-blend-mode: saturation;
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
