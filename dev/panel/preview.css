/* A multi-line input grows with its text, as it does on iOS and Android. */
textarea {
  field-sizing: content;
}

.dev-desk {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 32px;
  background: #dcd4c0;
}
.dev-desk iframe {
  width: 390px;
  height: min(844px, 100vh - 24px);
  border: 0;
  border-radius: 44px;
  box-shadow: 0 12px 40px #0003;
}
.dev-panel {
  box-sizing: border-box;
  width: 340px;
  max-height: min(844px, 100vh - 48px);
  padding: 4px 20px 20px;
  overflow: auto;
  border-radius: 20px;
  background: #fff;
  color: #23201b;
  font:
    13px/1.4 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
.dev-panel h2 {
  margin: 16px 0 6px;
  color: #655d50;
  font-size: 11px;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
.dev-panel p {
  margin: 6px 0;
}
.dev-panel button {
  margin: 0 6px 6px 0;
  padding: 7px 12px;
  border: 0;
  border-radius: 14px;
  background: #f1eadc;
  color: inherit;
  font: inherit;
  text-align: left;
  cursor: pointer;
}
.dev-panel button[aria-pressed="true"] {
  background: #2f5a47;
  color: #fff;
}

/* Sits in the simulated status bar, where the app has no controls. */
.dev-toggle {
  position: fixed;
  top: 2px;
  left: 50%;
  z-index: 1;
  transform: translateX(-50%);
}
.dev-toggle > button {
  display: block;
  margin: 0 auto;
  padding: 4px 12px;
  border: 0;
  border-radius: 12px;
  background: #23201b;
  color: #fff;
  font:
    12px/16px system-ui,
    sans-serif;
}
