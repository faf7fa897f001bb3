@font-face {
  font-family: Inter;
  src: url('fonts/400Regular/Inter_400Regular.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url('fonts/600SemiBold/Inter_600SemiBold.ttf');
}

:root {
  color-scheme: light dark;
  --accent: light-dark(#00707f, #55cbdb);
  --canvas: light-dark(#e6eaec, #090d0f);
  --card: light-dark(#fff, #1a2326);
  --text: light-dark(#12191b, #edf2f3);
  --muted: light-dark(#59666b, #a0aeb3);
  --line: light-dark(#d5dcdf, #2c383c);
  --tint: light-dark(#d9eff2, #123c43);
  --warning: light-dark(#8a5100, #ffb454);
  --warning-tint: light-dark(#fdeed6, #3d2b0e);
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--canvas);
  color: var(--text);
  font:
    14px/1.4 Inter,
    system-ui,
    sans-serif;
}

.desk {
  display: flex;
  gap: 28px;
  align-items: flex-start;
  padding: 20px 28px;
}

.phone {
  position: sticky;
  top: 20px;
  flex: none;
  box-sizing: content-box;
  height: min(844px, 100vh - 60px);
  border: 10px solid light-dark(#12191b, #2c383c);
  border-radius: 36px;
  box-shadow: 0 12px 32px #0004;
}

.cards {
  flex: 1;
  min-width: 300px;
  columns: 300px;
  column-gap: 16px;
}

.card {
  display: grid;
  gap: 10px;
  margin-bottom: 16px;
  padding: 14px 16px 16px;
  border-radius: 14px;
  background: var(--card);
  break-inside: avoid;
}

.card header {
  display: flex;
  gap: 8px;
  align-items: baseline;
  justify-content: space-between;
}

h2 {
  font-size: 15px;
  font-weight: 600;
}

.note,
.row > :first-child {
  color: var(--muted);
  font-size: 13px;
}

.row {
  display: grid;
  grid-template-columns: 76px minmax(0, 1fr) auto;
  gap: 8px;
  align-items: center;
}

.row output {
  width: 62px;
  font-size: 13px;
  font-variant-numeric: tabular-nums;
  text-align: right;
  white-space: nowrap;
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

button,
select,
::file-selector-button {
  padding: 4px 10px;
  border: 1px solid var(--line);
  border-radius: 14px;
  background: var(--card);
  color: inherit;
  font: inherit;
  font-size: 13px;
  cursor: pointer;
}

select {
  width: 130px;
}

button:hover,
select:hover {
  border-color: var(--muted);
}

button[aria-pressed='true'] {
  border-color: currentColor;
  background: var(--tint);
  color: var(--accent);
}

.trouble button[aria-pressed='true'] {
  background: var(--warning-tint);
  color: var(--warning);
}

input {
  min-width: 0;
  color: var(--muted);
  font: inherit;
  accent-color: var(--accent);
}

code {
  font-size: 12.5px;
  user-select: all;
}

summary {
  cursor: pointer;
}

pre {
  padding: 6px 0;
  font: inherit;
  white-space: pre-wrap;
}

[role='alert'] {
  position: fixed;
  right: 28px;
  bottom: 20px;
  max-width: 480px;
  padding: 12px 16px;
  border: 1px solid;
  border-radius: 12px;
  background: var(--warning-tint);
  color: var(--warning);
  white-space: pre-wrap;
}
