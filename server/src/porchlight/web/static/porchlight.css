@font-face {
  font-family: Fraunces;
  font-weight: 600;
  font-display: swap;
  src: url("fraunces-600.ttf");
}
@font-face {
  font-family: Fraunces;
  font-weight: 400;
  font-display: swap;
  src: url("fraunces-400.ttf");
}

:root {
  color-scheme: light dark;
  --background: #f9f4ea;
  --surface: #ffffff;
  --surface-muted: #f1eadc;
  --outline: #e7decb;
  --outline-strong: #cfc3a9;
  --text: #23201b;
  --text-muted: #655d50;
  --primary: #2f5a47;
  --on-primary: #f9f4ea;
  --primary-container: #e3ede4;
  --accent-container: #fcefcf;
  --on-accent-container: #7a5200;
  --danger: #a8402d;
  --danger-container: #f9e4dd;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #171612;
    --surface: #23211c;
    --surface-muted: #2e2b24;
    --outline: #35312a;
    --outline-strong: #524c40;
    --text: #f5efe2;
    --text-muted: #b7ad99;
    --primary: #9cc5a8;
    --on-primary: #171612;
    --primary-container: #22332a;
    --accent-container: #3a2e12;
    --on-accent-container: #f2c56b;
    --danger: #f0a08c;
    --danger-container: #3c211a;
  }
}

* {
  box-sizing: border-box;
}
body {
  max-width: 40rem;
  margin: 0 auto;
  padding: 16px;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.5 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
body.wide {
  max-width: 64rem;
}
h1,
h2,
h3,
.brand {
  font-family: Fraunces, Georgia, serif;
  font-weight: 600;
  line-height: 1.2;
}
h1 {
  margin: 24px 0 12px;
  font-size: 1.9rem;
}
h2 {
  margin: 28px 0 8px;
  font-size: 1.35rem;
}
a {
  color: var(--primary);
}
:focus-visible {
  outline: 3px solid var(--primary);
  outline-offset: 2px;
}

.masthead {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.brand {
  display: inline-flex;
  align-items: center;
  gap: 10px;
  font-size: 1.25rem;
}
.card {
  margin: 12px 0;
  padding: 16px 20px;
  border-radius: 20px;
  background: var(--surface);
}
.card > :first-child {
  margin-top: 0;
}
.card > :last-child {
  margin-bottom: 0;
}
.label,
label {
  display: block;
  color: var(--text-muted);
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
.muted {
  color: var(--text-muted);
}
.member-text {
  font-family: Fraunces, Georgia, serif;
  white-space: pre-wrap;
}
.tag {
  display: inline-block;
  padding: 4px 12px;
  border-radius: 999px;
  background: var(--surface-muted);
  font-size: 0.85rem;
  font-weight: 600;
}
.positive {
  background: var(--primary-container);
  color: var(--primary);
}
.warning {
  background: var(--accent-container);
  color: var(--on-accent-container);
}
.danger {
  background: var(--danger-container);
  color: var(--danger);
}

input,
textarea,
select {
  width: 100%;
  min-height: 52px;
  margin: 6px 0 16px;
  padding: 12px 16px;
  border: 1px solid var(--outline-strong);
  border-radius: 16px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}
.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 52px;
  padding: 0 24px;
  border: 0;
  border-radius: 999px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
.button.secondary {
  background: var(--primary-container);
  color: var(--primary);
}
.button.danger {
  background: var(--danger-container);
  color: var(--danger);
}
.button.block {
  width: 100%;
}

footer {
  margin-top: 40px;
  padding-top: 12px;
  border-top: 1px solid var(--outline);
  color: var(--text-muted);
  font-size: 0.85rem;
}
footer nav {
  display: flex;
  flex-wrap: wrap;
  gap: 0 16px;
}
footer a {
  padding: 12px 0;
  color: inherit;
}
