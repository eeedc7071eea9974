.month h2 {
  margin: 0;
  font-size: 0.9375rem;
}
.month-step {
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
}
span.month-step {
  color: var(--input-border);
}
.weekdays,
.days {
  display: grid;
  grid-template-columns: repeat(7, 1fr);
  gap: 3px;
  text-align: center;
}
.days > * {
  display: grid;
  place-items: center;
  min-height: 42px;
  border-radius: 10px;
  color: var(--muted);
  font-size: 0.875rem;
}
.days > :first-child {
  grid-column: var(--first-column);
}
.days .open {
  background: var(--green-tint);
  color: #166534;
  font-weight: 800;
  text-decoration: none;
}
.days .open:hover {
  background: #dcfce7;
}
.days .full {
  background: #f1f5f9;
  color: var(--secondary);
  text-decoration: line-through;
}
.days a[aria-current],
.days a[aria-current]:hover {
  background: var(--navy);
  color: #fff;
}
.times {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(104px, 1fr));
  gap: 10px;
}
.time {
  display: grid;
  padding: 9px 4px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: #fff;
  line-height: 1.3;
  text-align: center;
  text-decoration: none;
}
.time.selected,
a.time:hover {
  border-color: var(--accent);
  background: var(--accent-tint);
  box-shadow: 0 0 0 1px var(--accent);
}
.time.selected .secondary {
  color: var(--accent-text);
}
