.views {
  display: flex;
  flex-wrap: wrap;
  gap: 0 18px;
  border-bottom: 1px solid var(--line);
}

.views button {
  padding-block: 10px;
  color: var(--muted);
  font-weight: 500;
}

.views button:hover,
.views [aria-pressed='true'] {
  color: var(--text);
}

.views [aria-pressed='true'] {
  box-shadow: 0 -2px 0 var(--accent) inset;
}

.views .foreign {
  margin-left: auto;
  color: var(--accent);
}

.count {
  margin-left: 2px;
  padding: 1px 7px;
  border-radius: 9px;
  background: var(--line);
  color: var(--text);
  font-size: 12px;
}

/* The margin leaves room inside the scroller for shadows and focus rings. */
.view {
  flex: 1;
  margin-inline: -12px;
  padding: 16px 12px;
  overflow-y: auto;
}

.passes {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(204px, 1fr));
  gap: 14px;
}

.empty {
  display: grid;
  gap: 6px;
  max-width: 300px;
  margin: 64px auto;
  color: var(--muted);
  text-align: center;
}

.empty .icon {
  font-size: 36px;
}

.empty h2 {
  color: var(--text);
}

.inbox {
  display: grid;
  gap: 12px;
}

.inbox article {
  padding: 14px 16px;
}

.mail-text {
  margin-top: 10px;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
