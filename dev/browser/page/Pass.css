/* A pass keeps its own colours in dark mode, as it does in a wallet. */
.pass {
  --card: #4a2f22;
  --ink: #f8eedf;
  display: grid;
  grid-template-columns: minmax(0, 1fr) 80px;
  gap: 12px 8px;
  width: 100%;
  padding: 12px;
  border-radius: 12px;
  background: var(--card);
  box-shadow: 0 1px 3px rgb(0 0 0 / 25%);
  color: var(--ink);
  line-height: 1.25;
  transition: translate 0.15s, box-shadow 0.15s;
}

.pass.bakery {
  --card: #ecc987;
  --ink: #40290f;
}

.pass:hover {
  box-shadow: 0 5px 12px rgb(0 0 0 / 30%);
  translate: 0 -3px;
}

.pass:active {
  translate: none;
}

.pass small {
  font-size: 11px;
  opacity: 0.85;
}

.pass-head,
.stamps {
  display: grid;
  grid-column: span 2;
}

.pass-head {
  grid-template-columns: 1fr auto;
}

.pass-head strong {
  font: 700 15px/1.1 Georgia, 'Times New Roman', serif;
}

.pass-head b {
  grid-area: 1 / 2 / 3;
  font-size: 22px;
}

.stamps {
  grid-template-columns: repeat(10, 1fr);
  gap: 2px;
}

.stamps > span {
  display: grid;
  aspect-ratio: 1;
}

.stamps > :empty {
  border: 1px solid;
  border-radius: 50%;
  opacity: 0.45;
}

.stamps .icon {
  display: grid;
  place-items: center;
  border-radius: 50%;
  background: var(--ink);
  color: var(--card);
  font-size: 10px;
}

@media (prefers-reduced-motion: no-preference) {
  .stamps .icon {
    animation: press 0.4s ease-out;
  }
}

@keyframes press {
  from {
    opacity: 0;
    scale: 2;
  }
}

.pass-holder {
  display: flex;
  flex-direction: column;
  gap: 4px;
  align-items: start;
  overflow-wrap: anywhere;
}

.pass-holder bdi {
  font-size: 16px;
  font-weight: 700;
}

.pass-holder small {
  margin-top: auto;
}

.reward {
  display: flex;
  gap: 4px;
  font-size: 12px;
  font-weight: 500;
}

.pass-code {
  display: grid;
  align-self: start;
  overflow: hidden;
  border-radius: 6px;
  background: #fff;
  color: #1a1f26;
  text-align: center;
}

.pass-code code {
  margin: -3px 2px 3px;
  font-size: 11px;
  overflow-wrap: anywhere;
}

.notification {
  position: relative;
  margin: -6px 6px 12px;
  padding: 8px 10px;
  border: 1px solid var(--line);
  border-radius: 12px;
  background: var(--panel);
  box-shadow: 0 3px 10px rgb(0 0 0 / 22%);
  font-size: 13px;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.notification small {
  color: var(--muted);
  font-size: 12px;
}

.notification button {
  position: absolute;
  inset: 2px 2px auto auto;
  width: 30px;
  height: 30px;
  border-radius: 50%;
  text-align: center;
}

.notification button:hover {
  background: var(--hover);
}
