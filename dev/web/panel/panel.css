.dev-panel {
  overflow-y: auto;
  padding: 20px;
  background: rgb(var(--color-surface));
  color: rgb(var(--color-strong));
  font: 13px/1.4 Onest-Regular;
  overflow-wrap: anywhere;
}
.dev-panel-docked {
  width: 360px;
  max-height: min(860px, 100vh - 24px);
  border-radius: 24px;
}
.dev-panel-overlay {
  position: fixed;
  inset: 0;
  z-index: 10001;
}
.dev-panel-handle {
  position: fixed;
  top: 45%;
  right: 0;
  z-index: 10001;
  padding: 12px 1px;
  border-radius: 6px 0 0 6px;
  background: rgb(28 21 18 / 65%);
  color: white;
  font: 9px/13px Onest-Bold;
  writing-mode: vertical-rl;
}
.dev-panel h1 {
  font: 22px Vollkorn-Bold;
}
.dev-panel h2 {
  width: 100%;
  color: rgb(var(--color-muted));
  font: 11px Onest-Bold;
  letter-spacing: 0.8px;
  text-transform: uppercase;
}
.dev-panel section {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin-top: 16px;
}
.dev-panel header,
.dev-panel-row {
  display: flex;
  width: 100%;
  align-items: center;
  justify-content: space-between;
  gap: 6px;
}
.dev-panel form {
  display: grid;
  width: 100%;
  gap: 6px;
}
.dev-panel p {
  width: 100%;
  padding: 8px 12px;
  border-radius: 12px;
  background: rgb(var(--color-surface-muted));
}
.dev-panel small {
  color: rgb(var(--color-muted));
  font-size: 12px;
}
.dev-panel :is(button, input) {
  padding: 7px 12px;
  border: 1px solid rgb(var(--color-divider));
  border-radius: 18px;
  background: none;
  white-space: nowrap;
}
.dev-panel input {
  width: 0;
  flex: 1;
}
.dev-panel button:hover {
  border-color: rgb(var(--color-accent));
}
.dev-panel button[aria-pressed='true'] {
  background: rgb(var(--color-strong));
  color: rgb(var(--color-inverse));
}
