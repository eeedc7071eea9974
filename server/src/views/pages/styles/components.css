.icon {
  flex: none;
  width: 18px;
  height: 18px;
}
.icon-tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 12px;
  background: var(--green-tint);
  color: var(--green);
}
.card {
  padding: 14px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: #fff;
  text-decoration: none;
}
.card.roomy {
  padding: clamp(16px, 5vw, 32px);
}
.card.list {
  padding-block: 0;
}
.list > * {
  padding-block: 12px;
}
.list > * + * {
  border-top: 1px solid var(--border);
}
.link-row {
  text-decoration: none;
}
.link-row > .icon {
  color: var(--muted);
}
.chip {
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: 6px;
  min-height: 44px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 22px;
  background: #fff;
  color: var(--body);
  font-size: 0.875rem;
  font-weight: 700;
  text-decoration: none;
}
.chip[aria-current] {
  border-color: var(--navy);
  background: var(--navy);
  color: #fff;
}
.badge {
  flex: none;
  width: fit-content;
  padding: 3px 9px;
  border-radius: 12px;
  background: var(--border);
  color: var(--body);
  font-size: 0.75rem;
  font-weight: 700;
}
.banner {
  display: flex;
  gap: 10px;
  padding: 12px 14px;
  border-radius: 14px;
  font-size: 0.875rem;
}
.banner .icon {
  margin-top: 1px;
}
.banner strong {
  display: block;
}
.success {
  background: #dcfce7;
  color: #166534;
}
.warning {
  background: #fef3c7;
  color: #92400e;
}
.error {
  background: #fee2e2;
  color: #991b1b;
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
  border-radius: 12px;
  object-fit: cover;
}
.stars {
  flex: none;
}
.star {
  color: var(--accent);
}
.star.empty {
  color: var(--input-border);
}
.star .icon {
  width: 1em;
  height: 1em;
  vertical-align: -0.12em;
}
.star path {
  fill: currentColor;
}
.reply {
  padding: 10px 12px;
  border-radius: 12px;
  background: #f1f5f9;
}
.card-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 272px), 1fr));
  gap: 16px;
}
.package-card {
  display: flex;
  flex-direction: column;
  gap: 6px;
  overflow: hidden;
}
.package-card img {
  width: calc(100% + 28px);
  margin: -14px -14px 6px;
  background: var(--border);
  aspect-ratio: 16 / 9;
  object-fit: cover;
}
.package-card h3 {
  font-size: 1rem;
  font-weight: 800;
}
a.card:hover {
  border-color: var(--muted);
}
.assurance > .icon {
  width: 20px;
  height: 20px;
  color: var(--green);
}
.amounts {
  display: grid;
  gap: 4px;
}
.amounts > div {
  display: flex;
  justify-content: space-between;
  gap: 12px;
}
.amounts dd {
  white-space: nowrap;
}
.amounts .total {
  font-weight: 800;
}
.amounts .free {
  color: var(--green);
  font-weight: 700;
}
.message {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 12px;
  padding: 32px 20px;
  text-align: center;
}
.message > img {
  border-radius: 50%;
  object-fit: cover;
}
.party-size {
  white-space: nowrap;
}
