.plan-status {
  margin-top: 20px;
  padding: 24px 20px;
}
.plan-status h1 {
  margin: 8px 0;
}
.plan-status p {
  color: var(--text);
}
.plan-status.neutral {
  background: var(--surface-muted);
}
.plan-status-label {
  display: inline-flex;
  align-items: center;
  gap: 8px;
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
.plan-status-label::before {
  width: 10px;
  height: 10px;
  border-radius: 50%;
  background: currentColor;
  content: "";
}
h2.label {
  font-family: inherit;
}
.plan-steps {
  margin: 12px 0 16px;
  padding-left: 1.4em;
}
.plan-steps li + li {
  margin-top: 8px;
}
.plan-steps li::marker {
  color: var(--on-accent-container);
  font-weight: 600;
}
.plan-facts dd {
  margin: 2px 0 0;
  font-size: 1.1rem;
}
.plan-facts dd + dt {
  margin-top: 12px;
  padding-top: 12px;
  border-top: 1px solid var(--outline);
}
.plan-note {
  padding: 0 4px;
  font-size: 0.85rem;
}
