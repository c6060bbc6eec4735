:root {
  color-scheme: light dark;
  --ground: #e9edf2;
  --panel: #fff;
  --line: #d3d9e1;
  --text: #1a1f26;
  --muted: #535d6b;
  --accent: #1565c0;
  --on-accent: #fff;
  --good: #1b6b2a;
  --danger: #b3261e;
  --hover: rgb(125 140 160 / 14%);
}

@media (prefers-color-scheme: dark) {
  :root {
    --ground: #171b21;
    --panel: #232932;
    --line: #363e4a;
    --text: #e9edf2;
    --muted: #a6b0be;
    --accent: #90caf9;
    --on-accent: #0b2239;
    --good: #81c784;
    --danger: #f2a19b;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--ground);
  color: var(--text);
  font: 14px/1.4 -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto,
    sans-serif;
}

h1 {
  color: var(--accent);
  font-size: 24px;
  letter-spacing: -0.02em;
}

h2 {
  font-size: 15px;
}

code {
  font: 13px ui-monospace, Menlo, Consolas, 'Liberation Mono', monospace;
}

ol,
ul {
  padding: 0;
  list-style: none;
}

button {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-align: start;
  cursor: pointer;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.icon::before {
  content: attr(data-glyph);
  display: block;
  font: 1.15em/1 MaterialDesignIcons;
}

.icon {
  display: inline-block;
  vertical-align: -0.1em;
}

.muted {
  color: var(--muted);
}

.panel {
  border: 1px solid var(--line);
  border-radius: 10px;
  background: var(--panel);
}

.bench {
  display: grid;
  grid-template: minmax(0, 1fr) / 272px auto minmax(0, 1fr);
  gap: 0 28px;
  max-width: 1840px;
  height: 100vh;
  margin-inline: auto;
  padding-inline: 24px;
}

.guide {
  padding-block: 16px;
  overflow-y: auto;
}

.phone {
  position: relative;
  width: 410px;
  max-width: 100%;
  height: clamp(480px, 100vh - 32px, 864px);
  margin-block: 16px;
  padding: 10px;
  border-radius: 30px;
  background: #08090b;
  box-shadow: 0 0 0 1.5px #4a525e, 0 10px 28px rgb(0 0 0 / 22%);
}

.phone iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
  border-radius: 20px;
  background: Canvas;
}

.hint {
  position: absolute;
  inset: 42% 36px auto;
  padding: 16px 20px;
  border-radius: 12px;
  background: var(--text);
  box-shadow: 0 6px 24px rgb(0 0 0 / 35%);
  color: var(--ground);
  font-size: 15px;
  text-align: center;
  pointer-events: none;
}

.beside {
  display: flex;
  flex-direction: column;
  padding-top: 16px;
}

.cut-off {
  margin-bottom: 8px;
  padding: 10px 14px;
  border: 1px solid;
  border-radius: 10px;
  color: var(--danger);
}

/* Narrow windows keep the phone in view and scroll the rest past it. */
@media (max-width: 1100px) {
  .bench {
    grid-template: auto 1fr / auto minmax(0, 1fr);
    height: auto;
  }

  .phone {
    position: sticky;
    top: 16px;
    grid-area: 1 / 1 / 3;
  }
}

@media (max-width: 760px) {
  .bench {
    display: block;
    padding-inline: 12px;
  }

  .phone {
    position: relative;
    top: 0;
    margin-inline: auto;
  }
}
