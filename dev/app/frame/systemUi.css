.sheet-scrim {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  justify-content: flex-end;
  padding-top: 24px;
  background: var(--scrim);
}

.sheet {
  display: flex;
  flex-direction: column;
  min-height: 0;
  padding: 4px 16px 16px;
  border-radius: 20px 20px 0 0;
  background: var(--card);
}

.sheet header {
  display: flex;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
}

.sheet h2 {
  overflow: hidden;
  font-size: 16px;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.sheet header button,
.banner button {
  min-height: 48px;
  border: 0;
  background: none;
  color: var(--accent);
  font: 14px var(--font-medium);
  cursor: pointer;
  pointer-events: auto;
}

.sheet-row {
  display: grid;
  padding: 10px 0;
  border: 0;
  border-top: 1px solid var(--border);
  background: none;
  color: inherit;
  font: inherit;
  text-align: left;
  cursor: pointer;
}

.sheet-row small {
  color: var(--text-secondary);
}

.sheet-message,
.sheet pre,
.sheet input {
  box-sizing: border-box;
  width: 100%;
  margin: 0 0 12px;
  padding: 12px 14px;
  overflow: auto;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--page);
}

.sheet-message,
.sheet input {
  font: inherit;
  white-space: pre-wrap;
}

.sheet-number {
  font-size: 28px;
  text-align: center;
}

.sheet-page {
  margin-bottom: 12px;
  overflow: auto;
  text-align: center;
}

/* An A4 page with the documents' margins, scaled down to the phone's width. */
.sheet-page iframe {
  box-sizing: border-box;
  width: 595pt;
  height: 842pt;
  padding: 36pt;
  border: 2px solid var(--border);
  background: white;
  color-scheme: light;
  zoom: 0.41;
}

.sheet-browser {
  height: 100vh;
  min-height: 0;
  margin: 0 -16px -16px;
  border: 0;
}

/* The left inset keeps the banner clear of a screen's back button. */
.banner {
  position: absolute;
  inset: 6px 8px auto 64px;
  display: flex;
  gap: 4px;
  align-items: center;
  padding: 6px 6px 6px 14px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
  box-shadow: 0 6px 20px #00000040;
  font-size: 12px;
  pointer-events: none;
  animation: banner-enter 250ms ease-out;
}

.banner p {
  display: grid;
  flex: 1;
  margin: 0;
}

@keyframes banner-enter {
  from {
    transform: translateY(-120%);
  }
}
