/* The console's navigation, lists and cards. */

.masthead { display: flex; flex-wrap: wrap; gap: 12px 24px; align-items: center; }
.masthead form { margin-left: auto; }

.tabs { display: flex; order: 1; width: 100%; border-radius: var(--field-radius); background: var(--fill); }
.tabs a {
  display: grid;
  flex: 1;
  min-height: 44px;
  place-items: center;
  border: 3px solid transparent;
  border-radius: var(--field-radius);
  color: inherit;
  font-size: 0.875rem;
  font-weight: 600;
  text-decoration: none;
}
.tabs a[aria-current] { background: var(--raised-surface) padding-box; color: var(--primary); }

.search { display: grid; grid-template-columns: 1fr auto; gap: 6px 8px; }
.search .field { display: contents; }
.search label, .search .error { grid-column: 1 / -1; }
.search .error { order: 1; }
.search .button { border-radius: var(--field-radius); }

.status-active { --tone: var(--success); }
.status-grace { --tone: var(--warning); }
.status-expired { --tone: var(--danger); }
.status-none { --tone: var(--text-secondary); }
.badge {
  flex: none;
  padding: 3px 10px;
  border-radius: 99px;
  background: color-mix(in srgb, var(--tone) 11%, var(--surface));
  color: var(--tone);
  font-size: 0.8125rem;
  font-weight: 600;
}

.counts { display: grid; grid-template-columns: 1fr 1fr; gap: 8px; }
.counts .card { padding: 14px 16px; }
.counts strong { display: block; margin-top: 8px; font-size: 1.75rem; letter-spacing: -0.02em; }
.counts { font-variant-numeric: tabular-nums; }

.rows { margin: 0; padding: 0; overflow: hidden; list-style: none; }
.rows > * + * { border-top: 1px solid var(--divider); }
.row { display: flex; min-height: 52px; gap: 12px; align-items: center; padding: 10px 16px; }
.row .body { flex: 1; min-width: 0; font-weight: 500; }
.row dt { flex: none; color: var(--text-secondary); }
.row dd { margin: 0 0 0 auto; font-weight: 500; text-align: right; }
.row.stacked { display: block; }
.row.stacked dd { font-size: 0.875rem; text-align: left; user-select: all; }
a.row { color: inherit; text-decoration: none; outline-offset: -2px; }
a.row:hover, a.row:active { background: var(--fill); }
a.row::after {
  width: 8px;
  height: 8px;
  flex: none;
  border: solid var(--text-secondary);
  border-width: 2px 2px 0 0;
  content: '';
  rotate: 45deg;
}

.empty { padding: 32px 24px; color: var(--text-secondary); text-align: center; }
.empty::before {
  display: block;
  width: 48px;
  height: 48px;
  margin: 0 auto 12px;
  border: 2px solid var(--primary);
  border-radius: 50%;
  background: radial-gradient(var(--primary) 4px, transparent 5px)
    color-mix(in srgb, var(--primary) 16%, transparent);
  content: '';
}
.empty strong { display: block; color: var(--text); font-size: 1.0625rem; font-weight: 600; }

.subscriber { font-size: 1.375rem; }
.subscriber-actions { margin-top: 16px; }

.banner + .banner { margin-top: 12px; }
.banner .row { padding: 0; }
.banner .caption { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
.banner img {
  width: 100%;
  aspect-ratio: 320 / 50;
  border-radius: var(--field-radius);
  background: var(--fill);
  object-fit: contain;
}

@media (min-width: 720px) {
  .tabs { order: 0; width: 280px; }
  .counts { grid-template-columns: repeat(4, 1fr); }
  .columns { display: grid; grid-template-columns: repeat(2, minmax(0, 1fr)); gap: 24px; }
  .columns h2 { margin-top: 0; }
}
