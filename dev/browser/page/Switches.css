.switches {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(186px, 1fr));
  margin-bottom: 8px;
  padding: 6px;
}

.control {
  display: grid;
  grid-template-columns: 32px 1fr;
  gap: 0 10px;
  padding: 6px 8px;
  border-radius: 6px;
  line-height: 1.25;
  cursor: pointer;
}

.control:hover {
  background: var(--hover);
}

.control > :first-child {
  grid-row: span 2;
  place-self: center;
}

.control strong {
  font-weight: 500;
}

.control small {
  color: var(--muted);
  font-size: 12px;
}

.control input {
  width: 32px;
  height: 18px;
  border-radius: 9px;
  background: radial-gradient(circle, var(--panel) 6.5px, transparent 7px) 0 /
    18px 18px no-repeat #7d8896;
  transition: background 0.15s;
  appearance: none;
  cursor: inherit;
}

.control input:checked {
  background-color: var(--accent);
  background-position: 100%;
}

.sign-out {
  color: var(--danger);
}

.sign-out .icon {
  font-size: 20px;
}

.sign-out:disabled {
  background: none;
  color: var(--muted);
  cursor: not-allowed;
}
