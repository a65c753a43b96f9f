/* The app's palette. A test compares these values with constants/palette.ts. */
:root {
  color-scheme: light dark;
  --page: #f7f0e1;
  --card: #efe5cf;
  --field: #fffbf2;
  --banner: #16423c;
  --onBanner: #fffbf2;
  --action: #16423c;
  --text: #221d17;
  --textMuted: #62594b;
  --star: #b07800;
  --rule: #d39a1e;
  --border: #ddd2ba;
  --danger: #a8322b;
  --serif: 'Source Serif 4', Georgia, serif;
  --gutter: max(20px, (100% - 1080px) / 2);
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #15130f;
    --card: #221f19;
    --field: #2c2820;
    --banner: #0f2e2a;
    --onBanner: #f3ecdd;
    --action: #8fd0be;
    --text: #f3ecdd;
    --textMuted: #b5ab98;
    --star: #e5b040;
    --border: #433d31;
    --danger: #f08a80;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
  list-style: none;
}
body {
  background: var(--page);
  color: var(--text);
  font:
    15px/1.45 system-ui,
    sans-serif;
  print-color-adjust: exact;
}
header {
  padding: 48px var(--gutter) 36px;
  border-bottom: 3px solid var(--rule);
  background: var(--banner);
  color: var(--onBanner);
}
main,
footer {
  padding: 24px var(--gutter);
}
h1,
h2,
h3,
strong,
.ring text {
  font-family: var(--serif);
  font-weight: 600;
  line-height: 1.2;
}
h1 {
  font-size: 48px;
  margin: 2px 0 6px;
}
h2 {
  font-size: 26px;
  margin: 40px 0 16px;
  padding-bottom: 8px;
  border-bottom: 1px solid var(--rule);
  break-after: avoid;
}
h3 {
  font-size: 19px;
}
small,
footer,
.caption,
.legend,
.empty {
  color: var(--textMuted);
  font-size: 13px;
}
.label {
  font-size: 11px;
  font-weight: 600;
  letter-spacing: 0.12em;
  text-transform: uppercase;
}

.totals,
.cards {
  display: flex;
  flex-wrap: wrap;
  gap: 16px;
}
.card {
  display: flex;
  flex: 1 1 300px;
  flex-direction: column;
  min-width: 0;
  padding: 20px 22px;
  border-radius: 16px;
  background: var(--card);
  break-inside: avoid;
}
.width-full {
  flex-basis: 100%;
}
.totals .card {
  flex-basis: 160px;
}
.totals strong {
  display: block;
  color: var(--action);
  font-size: clamp(28px, 4vw, 42px);
}
.caption {
  margin: 2px 0 18px;
}
.empty {
  display: grid;
  flex: 1;
  place-items: center;
  padding: 28px 16px;
  border: 2px dashed var(--border);
  border-radius: 12px;
  text-align: center;
}

@media (max-width: 560px) {
  .card {
    padding: 16px;
  }
  .totals .label {
    letter-spacing: 0.04em;
  }
}
