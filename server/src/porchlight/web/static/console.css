/* The moderator console. It adds to porchlight.css. */

small {
  color: var(--text-muted);
  font-size: 0.85rem;
}
hr {
  margin: 20px 0 16px;
  border: 0;
  border-top: 1px solid var(--outline);
}
h2.label,
h3.label {
  margin: 20px 0 8px;
  font-family: inherit;
  font-size: 0.75rem;
}
.inline {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.notice {
  margin: 0 0 16px;
  padding: 12px 16px;
  border-radius: 16px;
}
main > .notice {
  margin-top: 20px;
}
.text-link {
  display: inline-block;
  padding: 10px 0;
  font-weight: 600;
}
.button:hover {
  filter: brightness(0.96);
}
.button.compact {
  min-height: 44px;
  padding: 0 16px;
  font-size: 0.875rem;
}
.button.neutral {
  background: var(--surface-muted);
  color: var(--text);
}

.console-nav {
  display: flex;
  gap: 20px;
}
.console-nav a {
  padding: 10px 0;
  border-bottom: 2px solid transparent;
  color: var(--text-muted);
  font-weight: 600;
  text-decoration: none;
}
.console-nav a[aria-current] {
  border-color: var(--primary);
  color: var(--text);
}
.sign-out {
  display: flex;
  align-items: center;
  gap: 12px;
  font-size: 0.85rem;
}

.queue {
  margin: 0;
  padding: 0;
  list-style: none;
}
.queue li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px 24px;
}
.queue .summary {
  flex: 1 1 22rem;
  min-width: 0;
}
.queue h2 {
  margin: 8px 0 4px;
  font-size: 1.15rem;
}
.queue h2 a {
  color: inherit;
  text-decoration-color: var(--outline-strong);
  text-underline-offset: 4px;
}
.excerpt {
  margin: 0;
  color: var(--text-muted);
  font-family: Fraunces, Georgia, serif;
}
.pagination {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 16px;
  margin-top: 20px;
}
.empty {
  padding: 48px 20px;
  text-align: center;
}

@media (min-width: 48rem) {
  .columns {
    display: grid;
    grid-template-columns: minmax(0, 2fr) minmax(0, 1fr);
    align-items: start;
    gap: 16px;
  }
}
.rows {
  list-style: none;
}
.rows:not(.card) {
  margin: 0;
  padding: 0;
}
.rows li + li {
  margin-top: 12px;
  padding-top: 12px;
  border-top: 1px solid var(--outline);
}
.rows p {
  margin: 4px 0;
}
.rows small {
  display: block;
}
blockquote {
  margin: 0;
  padding: 16px;
  border-radius: 16px;
  background: var(--surface-muted);
}
summary {
  padding: 10px 0;
  color: var(--primary);
  font-weight: 600;
  cursor: pointer;
}
.evidence {
  display: block;
  width: 100%;
  max-height: 70vh;
  border-radius: 16px;
  object-fit: contain;
}
textarea {
  display: block;
  margin-bottom: 6px;
  resize: vertical;
  scroll-margin-top: 50vh;
}
label.checkbox {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  margin: 8px 0;
  color: inherit;
  font-size: 1rem;
  letter-spacing: normal;
  text-transform: none;
}
label.checkbox input {
  flex: none;
  width: 22px;
  min-height: 22px;
  margin: 0;
  accent-color: var(--primary);
}

.table-frame {
  overflow-x: auto;
}
table {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.9rem;
}
th,
td {
  padding: 10px 16px 10px 0;
  text-align: start;
  vertical-align: top;
  white-space: nowrap;
}
th {
  color: var(--text-muted);
  font-size: 0.75rem;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
td {
  border-top: 1px solid var(--outline);
}
td.member-text {
  min-width: 14rem;
}
