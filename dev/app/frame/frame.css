.workbench {
  display: flex;
  flex: 1;
  gap: 40px;
  align-items: center;
  justify-content: center;
  min-width: 0;
  background: var(--page);
  color: var(--text);
  font: 14px/1.5 var(--font-regular);
}

.workbench :is(h1, h2, strong):not([class]) {
  margin: 0;
  font-family: var(--font-medium);
  font-weight: normal;
}

.phone {
  box-sizing: border-box;
  flex: none;
  width: 100%;
  height: 100%;
}

.phone-screen {
  position: relative;
  height: 100%;
  overflow: clip;
  /* A transform makes this the containing block of fixed-position descendants. */
  transform: translateZ(0);
}

.phone-screen > main {
  display: flex;
  flex-direction: column;
  height: 100%;
  isolation: isolate;
}

@media (min-width: 520px) {
  .phone {
    position: relative;
    width: 410px;
    height: min(880px, 100% - 24px);
    padding-top: 26px;
    overflow: clip;
    border: 10px solid #22251f;
    border-radius: 36px;
    background: linear-gradient(var(--header) 27px, var(--page) 27px);
    box-shadow:
      0 0 0 1px #4b4f47,
      0 20px 50px #00000030;
  }

  /* The front camera. */
  .phone::before {
    content: '';
    position: absolute;
    top: 8px;
    left: calc(50% - 6px);
    width: 12px;
    height: 12px;
    border-radius: 50%;
    background: #0c0d0b;
  }
}

.dev-button {
  display: grid;
  flex: none;
  place-items: center;
  width: 100%;
  min-height: 48px;
  border: 0;
  border-radius: 12px;
  background: var(--primary);
  color: white;
  font: 16px var(--font-medium);
  text-decoration: none;
  cursor: pointer;
}

.inactive-notice {
  margin: auto 0;
  padding: 24px;
  text-align: center;
}

/*
 * On a phone a covered screen keeps its layout. The web navigator sets `display: none` instead,
 * where a virtualised list measures every row as 0 high, renders them all and loses its position.
 */
.phone-screen > main [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
