.panel {
  display: grid;
  flex: none;
  gap: 10px;
  width: 384px;
  max-height: calc(100% - 24px);
  overflow-y: auto;
}

.panel header {
  display: flex;
  gap: 12px;
  align-items: center;
}

.panel img {
  width: 44px;
  border: 1px solid var(--border);
  border-radius: 50%;
}

.panel h1 {
  font-size: 18px;
  line-height: 1.2;
}

.panel h2 {
  font-size: 14px;
}

.panel small {
  color: var(--text-secondary);
  font: 12px/1.4 var(--font-regular);
}

.panel section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  padding: 12px 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}

.panel-row {
  display: flex;
  gap: 8px;
  align-items: center;
}

.panel-text {
  display: grid;
  flex: 1;
}

.panel-text small {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.copy {
  display: grid;
  padding: 4px 10px;
  border: 0;
  border-radius: 10px;
  background: var(--page);
  color: inherit;
  font: 14px/1.4 var(--font-medium);
  text-align: left;
  cursor: copy;
}

.copy:hover {
  background: var(--green-tint);
}

.segments {
  display: flex;
  gap: 6px;
}

.segments label {
  position: relative;
  flex: 1;
  padding: 5px 0;
  border: 1px solid var(--border);
  border-radius: 999px;
  font-size: 13px;
  text-align: center;
  text-transform: capitalize;
}

.segments label:has(:checked) {
  border-color: var(--accent);
  background: var(--green-tint);
  color: var(--green-text);
}

.segments input {
  position: absolute;
  inset: 0;
  margin: 0;
  border-radius: inherit;
  appearance: none;
  cursor: pointer;
}

.switches {
  display: grid;
  grid-template-columns: auto auto;
  gap: 8px;
  font-size: 13px;
}

.switches label {
  display: flex;
  gap: 8px;
  align-items: center;
  cursor: pointer;
}

.switches input {
  width: 36px;
  height: 20px;
  margin: 0;
  border-radius: 10px;
  background: radial-gradient(circle, white 7px, transparent 8px) left / 20px no-repeat
    var(--text-secondary);
  appearance: none;
  cursor: pointer;
  transition: background 150ms;
}

.switches input:checked {
  background-color: var(--primary);
  background-position: right;
}

.logins .copy {
  flex: auto;
  margin-top: 2px;
}
