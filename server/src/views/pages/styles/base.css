/* Tokens, type and page structure. The values are those of the app's theme. */
:root {
  --navy: #0f172a;
  --forest: #14532d;
  --page: #f8fafc;
  --border: #e2e8f0;
  --input-border: #cbd5e1;
  --body: #334155;
  --secondary: #475569;
  --muted: #64748b;
  --on-header: #cbd5e1;
  --accent: #f97316;
  --accent-text: #c2410c;
  --accent-tint: #fff7ed;
  --green: #15803d;
  --green-tint: #f0fdf4;
  --danger: #b91c1c;
  scroll-padding-bottom: 96px;
}
* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  background: var(--page);
  color: var(--navy);
  font:
    0.9375rem/1.45 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
a {
  color: inherit;
}
a:active,
button:active {
  opacity: 0.7;
}
:focus-visible {
  outline: 3px solid #2563eb;
  outline-offset: 2px;
}
h1 {
  font-size: 1.625rem;
  font-weight: 900;
  letter-spacing: -0.6px;
  line-height: 1.2;
}
h2 {
  margin-top: 8px;
  font-size: 1.125rem;
  font-weight: 800;
  letter-spacing: -0.2px;
}
h3 {
  font-size: 0.9375rem;
  font-weight: 700;
}
ul {
  display: grid;
  gap: 6px;
  padding-left: 20px;
  color: var(--body);
}
main {
  display: flex;
  flex: 1;
  flex-direction: column;
}
main > .column {
  flex: 1;
}
.text {
  color: var(--body);
}
.text,
.multiline {
  white-space: pre-line;
}
.secondary {
  color: var(--secondary);
  font-size: 0.8125rem;
}
.price {
  color: var(--accent-text);
  font-size: 1rem;
  font-weight: 800;
  white-space: nowrap;
}
.clamped {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}
.visually-hidden,
.skip-link:not(:focus) {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}
.skip-link {
  padding: 12px 16px;
}

.column,
.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
}
.column {
  width: 100%;
  max-width: 600px;
  margin: 0 auto;
  padding: 16px;
}
.row,
.spread {
  display: flex;
  align-items: center;
  gap: 12px;
}
.spread {
  justify-content: space-between;
}
.inline {
  display: inline-flex;
  align-items: center;
  gap: 4px;
}
.wrap,
.pair {
  display: flex;
  flex-wrap: wrap;
  gap: 10px;
}
.pair > * {
  flex: 1 1 140px;
}
.lines {
  display: grid;
  line-height: 1.35;
}
.grow {
  flex: 1;
  min-width: 0;
}

.site-header {
  background: linear-gradient(135deg, var(--navy), var(--forest));
  color: #fff;
}
.site-header :focus-visible {
  outline-color: var(--accent);
}
.page-header {
  gap: 6px;
  padding-top: 4px;
}
.page-header .secondary,
.page-header .text {
  color: var(--on-header);
}
.top-bar {
  display: flex;
  justify-content: space-between;
  max-width: 1112px;
  margin: 0 auto;
  padding: 2px 16px;
}
.top-bar nav {
  display: flex;
  gap: 20px;
}
.top-bar a {
  display: flex;
  align-items: center;
  min-height: 44px;
  font-size: 0.875rem;
  font-weight: 700;
  text-decoration: none;
}
.top-bar .brand {
  gap: 8px;
  font-size: 1.125rem;
  font-weight: 900;
}
.brand span span {
  color: var(--accent);
}
.site-footer {
  padding: 8px;
  text-align: center;
}
.site-footer a {
  display: inline-block;
  padding: 13px 10px;
}
.action-bar {
  position: sticky;
  bottom: 0;
  padding-bottom: env(safe-area-inset-bottom);
  border-block: 1px solid var(--border);
  background: #fff;
}
.action-bar .column {
  flex-direction: row;
  align-items: center;
  padding-block: 12px;
}
.action-bar .button:only-child {
  flex: 1;
}

@media (max-width: 374px) {
  h1 {
    font-size: 1.375rem;
  }
}
@media (max-width: 899px) {
  .wide-only {
    display: none !important;
  }
}
@media (min-width: 900px) {
  .top-bar {
    padding-block: 6px;
  }
  main > .column {
    padding-top: 24px;
  }
  .wide .column {
    max-width: 1112px;
  }
  .wide h1 {
    font-size: 2rem;
  }
}
