export const CHECKOUT_FONT_PATH = '/dev/checkout-font.ttf';

// Blue rather than the app's green: the page belongs to the gateway.
export const CHECKOUT_STYLES = `
@font-face { font-family: Checkout; src: url(${CHECKOUT_FONT_PATH}); font-display: swap; }
:root {
  color-scheme: light dark;
  --brand: #0055a5; --tint: #e6f1fb; --tint-text: #0c447c; --page: #f3f5f8;
  --card: #fff; --border: #d2d7de; --text: #171a1f; --secondary: #5f6672;
}
@media (prefers-color-scheme: dark) {
  :root {
    --brand: #14599c; --tint: #132f4c; --tint-text: #b5d4f4; --page: #111418;
    --card: #1b1f25; --border: #343a43; --text: #eef1f5; --secondary: #a5acb8;
  }
}
* { box-sizing: border-box; margin: 0; }
body { background: var(--page); color: var(--text); font: 14px/1.5 Checkout, system-ui, sans-serif; }
header, main { padding: 16px max(16px, 50% - 210px); }
header { display: flex; gap: 12px; align-items: center; background: var(--brand); color: #fff; }
header svg {
  width: 40px; height: 40px; padding: 9px; border-radius: 50%; background: #ffffff26;
  fill: none; stroke: #fff; stroke-width: 1.8;
}
h1 { font-size: 17px; font-weight: normal; line-height: 1.3; }
header p { font-size: 12px; }
main, form { display: grid; gap: 12px; }
section { padding: 16px; border: 1px solid var(--border); border-radius: 16px; background: var(--card); }
.caption, legend, dt { color: var(--secondary); font-size: 13px; }
.caption, .amount { text-align: center; }
.amount { font-size: 32px; }
dl {
  display: grid; grid-template-columns: auto 1fr; gap: 6px;
  margin-top: 8px; padding-top: 12px; border-top: 1px solid var(--border);
}
dd { text-align: right; }
fieldset, .row { display: flex; gap: 8px; padding: 0; border: 0; }
legend { padding: 0 0 6px; }
label, button, a {
  display: flex; flex: auto; gap: 6px; align-items: center; justify-content: center;
  min-height: 48px; padding: 0 8px; border: 1px solid var(--border); border-radius: 12px;
  background: var(--card); color: inherit; font: inherit; text-decoration: none; cursor: pointer;
}
label:has(:checked) { border-color: var(--tint-text); background: var(--tint); color: var(--tint-text); }
input { accent-color: var(--tint-text); }
button:active, a:active { opacity: 0.8; }
.primary { min-height: 52px; border: 0; background: var(--brand); color: #fff; font-size: 16px; }
.plain { border: 0; background: none; color: var(--tint-text); }
`;
