/* The app's design tokens, and the elements that every page shares. */

@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url('fonts/inter-latin.woff2') format('woff2');
}

:root {
  color-scheme: light dark;
  --primary: #4f46e5;
  --on-primary: #fff;
  --text: #14161c;
  --text-secondary: #5f6673;
  --background: #f4f4f8;
  --surface: #fff;
  --raised-surface: #fff;
  --danger: #c9252f;
  --success: #12704a;
  --warning: #9a4a06;
  --divider: color-mix(in srgb, var(--text) 9%, transparent);
  --fill: color-mix(in srgb, var(--text) 6%, transparent);
  --field-radius: 12px;
  --card-radius: 16px;
}

@media (prefers-color-scheme: dark) {
  :root {
    --primary: #a5a1ff;
    --on-primary: #14161c;
    --text: #f2f3f7;
    --text-secondary: #a3aab8;
    --background: #111318;
    --surface: #1c1f27;
    --raised-surface: #343845;
    --danger: #ff8589;
    --success: #5fd4a0;
    --warning: #ffb870;
  }
}

* { box-sizing: border-box; }
:focus-visible { outline: 2px solid var(--primary); outline-offset: 2px; }

body {
  max-width: 960px;
  margin: 0 auto;
  padding: 16px 16px 48px;
  background: var(--background);
  color: var(--text);
  font: 400 1rem/1.4 Inter, system-ui, sans-serif;
  overflow-wrap: anywhere;
}

h1 { margin: 24px 0 16px; font-size: 2.125rem; line-height: 1.15; letter-spacing: -0.025em; }
h2 { margin: 24px 12px 8px; color: var(--text-secondary); font-size: 0.8125rem; font-weight: 600; }
p { margin: 0; }
a { color: var(--primary); }

.brand { display: flex; gap: 12px; align-items: center; font-size: 1.0625rem; font-weight: 600; }
.caption { color: var(--text-secondary); font-size: 0.8125rem; font-weight: 400; }
.card { border-radius: var(--card-radius); background: var(--surface); }
.stack { display: grid; grid-template-columns: minmax(0, 1fr); gap: 16px; padding: 16px; }
.narrow { max-width: 420px; margin: 10vh auto 0; }

.prose { max-width: 680px; margin: 0 auto; line-height: 1.55; }
.prose h2 { margin: 24px 0 4px; color: var(--text); font-size: 1.0625rem; }
.prose p + p, .prose li + li { margin-top: 8px; }
.prose ul { margin: 8px 0; padding-left: 20px; }
