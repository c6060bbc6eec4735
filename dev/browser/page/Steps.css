.steps > li {
  position: relative;
  display: grid;
  gap: 6px;
  margin-top: 20px;
  padding-left: 32px;
  counter-increment: step;
}

.steps > li::before {
  content: counter(step);
  position: absolute;
  left: 0;
  width: 22px;
  border-radius: 50%;
  background: var(--accent);
  color: var(--on-accent);
  font-size: 12px;
  font-weight: 700;
  line-height: 22px;
  text-align: center;
}

.steps p {
  color: var(--muted);
  font-size: 13px;
}

.done {
  margin-left: 10px;
  color: var(--good);
  font-size: 13px;
  font-weight: 500;
}

.steps .panel {
  overflow: hidden;
}

.copy {
  display: grid;
  grid-template-columns: 1fr auto auto;
  gap: 0 10px;
  align-items: center;
  width: 100%;
  padding: 6px 10px;
  outline-offset: -2px;
}

.copy + .copy {
  border-top: 1px solid var(--line);
}

.copy:hover {
  background: var(--hover);
}

.copy .icon {
  color: var(--accent);
}

.stacked .copy {
  grid-template-columns: 1fr auto;
}

.stacked .copy-label {
  color: var(--muted);
  font-size: 12px;
}

.stacked .copy [role='img'] {
  grid-area: 1 / 2 / 3;
}
