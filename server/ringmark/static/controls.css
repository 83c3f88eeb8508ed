/* Buttons, fields and notices. */

.button {
  --tone: var(--primary);
  display: inline-flex;
  width: 100%;
  min-height: 48px;
  align-items: center;
  justify-content: center;
  padding: 0 16px;
  border: 0;
  border-radius: var(--card-radius);
  background: color-mix(in srgb, var(--tone) 11%, var(--surface));
  color: var(--tone);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
}
.button:hover { filter: brightness(0.96); }
.button:active { opacity: 0.7; }
.button.danger { --tone: var(--danger); }
.button.filled { background: var(--tone); color: var(--on-primary); }
.button.plain { width: auto; min-height: 44px; padding: 0 4px; background: none; font-weight: 500; }
.actions { display: grid; grid-template-columns: repeat(auto-fit, minmax(130px, 1fr)); gap: 8px; }

.field { display: grid; min-width: 0; gap: 6px; }
.field label { font-size: 0.875rem; font-weight: 600; }
.field .error { color: var(--danger); font-size: 0.875rem; }

input {
  width: 100%;
  min-width: 0;
  min-height: 48px;
  padding: 0 14px;
  border: 1.5px solid transparent;
  border-radius: var(--field-radius);
  appearance: none;
  background: var(--fill);
  color: inherit;
  font: inherit;
}
input::placeholder { color: var(--text-secondary); }
input:focus-visible { outline-offset: -2px; }
input[aria-invalid] { border-color: var(--danger); }
input[type='file'] { padding: 6px; color: var(--text-secondary); font-size: 0.875rem; }
input::file-selector-button {
  min-height: 36px;
  margin-right: 12px;
  padding: 0 12px;
  border: 0;
  border-radius: 8px;
  background: var(--surface);
  color: var(--primary);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

.notice {
  --tone: var(--success);
  margin-bottom: 16px;
  padding: 12px 16px;
  border-radius: var(--card-radius);
  background: color-mix(in srgb, var(--tone) 11%, var(--surface));
  color: var(--tone);
  font-weight: 500;
}
.notice.error { --tone: var(--danger); }

.confirmation {
  width: min(360px, 100vw - 32px);
  padding: 8px;
  border: 0;
  border-radius: 28px;
  background: var(--surface);
  color: inherit;
}
.confirmation::backdrop { background: rgb(0 0 0 / 50%); }
.confirmation strong { font-size: 1.375rem; letter-spacing: -0.015em; }
