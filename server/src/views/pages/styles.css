/* The values are those of the app's theme. */
:root {
  --navy: #0f172a;
  --forest: #14532d;
  --page: #f8fafc;
  --border: #e2e8f0;
  --body: #334155;
  --secondary: #475569;
  --on-header: #cbd5e1;
  --accent: #f97316;
  --accent-text: #c2410c;
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  background: var(--page);
  color: var(--navy);
  font:
    15px/1.45 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
a {
  color: inherit;
}
a:active {
  opacity: 0.7;
}
svg {
  flex: none;
}
h1 {
  font-size: 26px;
  font-weight: 900;
  letter-spacing: -0.6px;
  line-height: 1.2;
}
h2 {
  margin-top: 12px;
  font-size: 18px;
  font-weight: 800;
  letter-spacing: -0.2px;
}
h3 {
  font-size: 15px;
  font-weight: 700;
}
header {
  background: linear-gradient(135deg, var(--navy), var(--forest));
  color: #fff;
}
header .secondary {
  color: var(--on-header);
}
main {
  flex: 1;
}
ul {
  display: grid;
  gap: 6px;
  padding-left: 20px;
  color: var(--body);
}
footer {
  text-align: center;
}
footer a {
  display: inline-block;
  padding: 13px 8px;
}

.column {
  display: flex;
  flex-direction: column;
  gap: 12px;
  width: 100%;
  max-width: 640px;
  margin: 0 auto;
  padding: 16px;
}
.row {
  display: flex;
  align-items: center;
  gap: 12px;
}
.inline {
  display: inline-flex;
  align-items: center;
  gap: 4px;
}
.wrap {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.grow {
  flex: 1;
  min-width: 0;
}
.text {
  color: var(--body);
  white-space: pre-line;
}
.secondary {
  color: var(--secondary);
  font-size: 13px;
  font-weight: 500;
}
.price {
  color: var(--accent-text);
  font-size: 16px;
  font-weight: 800;
  white-space: nowrap;
}
.card-price {
  display: grid;
  flex: none;
  text-align: right;
}
.clamped {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}
.brand {
  gap: 8px;
  min-height: 44px;
  font-size: 18px;
  font-weight: 900;
  text-decoration: none;
}

.brand-accent {
  color: var(--accent);
}

.card {
  padding: 14px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: #fff;
  text-decoration: none;
}
.card > .text,
.card > .reply {
  margin-top: 10px;
}
.reply {
  padding: 10px 12px;
  border-radius: 12px;
  background: #f1f5f9;
}
.chip {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  min-height: 44px;
  padding: 0 14px;
  border: 1px solid var(--border);
  border-radius: 22px;
  background: #fff;
  color: var(--body);
  font-size: 14px;
  font-weight: 700;
  text-decoration: none;
}
.stat {
  flex: 1 1 auto;
  padding: 8px 12px;
  border-radius: 14px;
  background: rgba(255, 255, 255, 0.12);
}
.stat strong {
  display: block;
  font-size: 18px;
  font-weight: 800;
}
.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 50%;
  background: var(--forest);
  color: #fff;
  font-size: 14px;
  font-weight: 800;
  object-fit: cover;
}
.avatar.large {
  width: 72px;
  height: 72px;
  background: var(--accent-text);
  font-size: 26px;
}
.thumbnail {
  flex: none;
  width: 56px;
  height: 56px;
  border-radius: 12px;
  object-fit: cover;
}
.stars {
  display: inline-flex;
  color: var(--accent);
}
.stars .empty {
  color: var(--on-header);
}

.gallery {
  display: flex;
  gap: 8px;
  overflow-x: auto;
  border-radius: 16px;
  scroll-snap-type: x mandatory;
}
.gallery img {
  flex: none;
  width: 88%;
  aspect-ratio: 3 / 2;
  border-radius: 16px;
  object-fit: cover;
  scroll-snap-align: center;
}
.gallery img:only-child {
  width: 100%;
}
.slots {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(130px, 1fr));
  gap: 8px;
}
.slots .card {
  padding: 10px;
  text-align: center;
}

.message {
  margin-block: auto;
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 12px;
  padding: 32px 20px;
  text-align: center;
}
.message .text {
  margin-top: 0;
}
.message .illustration {
  width: 128px;
  height: 128px;
  border-radius: 50%;
  object-fit: cover;
}

.action-bar {
  position: sticky;
  bottom: 0;
  padding-bottom: env(safe-area-inset-bottom);
  border-top: 1px solid var(--border);
  background: #fff;
}
.action-bar .column {
  flex-direction: row;
  align-items: center;
  padding-block: 12px;
}
.action-bar .price {
  font-size: 20px;
}
.button {
  white-space: nowrap;
  display: grid;
  flex: 1;
  place-items: center;
  min-height: 52px;
  padding: 0 16px;
  border-radius: 14px;
  background: var(--accent);
  font-size: 16px;
  font-weight: 800;
  text-align: center;
  text-decoration: none;
}
.store-title {
  margin-top: 0;
}
.store-links {
  margin-top: 10px;
}
@media (max-width: 374px) {
  header h1 {
    font-size: 20px;
  }
  .package {
    flex-wrap: wrap;
    row-gap: 0;
  }
  .card-price {
    display: flex;
    align-items: baseline;
    gap: 4px;
    width: 100%;
    padding-left: 68px;
  }
}
