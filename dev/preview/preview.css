:root {
  color-scheme: light dark;
  --backdrop: light-dark(#e2e8f0, #020617);
  --surface: light-dark(#ffffff, #182647);
  --border: light-dark(#94a3b8, #64748b);
  --link: light-dark(#166534, #4ade80);
}

/* A phone draws no focus ring inside a text field and no permanent scroll bar. */
input[dir]:focus,
textarea[dir]:focus {
  outline: none;
}
.phone * {
  scrollbar-width: none;
}

/* react-native-web ignores thumbColor while a Switch is on. */
div:has(+ input[role='switch']:checked) {
  background-color: #ffffff !important;
}

.preview {
  display: flex;
  flex: 1;
  min-width: 0;
}
.phone {
  position: relative;
  display: flex;
  flex: 1;
  overflow: hidden;
}
aside {
  display: none;
}

@media (min-width: 820px) {
  .preview {
    gap: 40px;
    align-items: center;
    justify-content: center;
    padding: 20px;
    background: var(--backdrop);
  }
  .phone,
  aside {
    height: 100%;
    max-height: 844px;
  }
  .phone {
    flex: 0 0 390px;
    border-radius: 24px;
    box-shadow: 0 0 0 8px #1e293b;
  }
  aside {
    display: flex;
    flex: 0 0 330px;
    flex-direction: column;
    gap: 10px;
    overflow-y: auto;
  }
  dialog {
    translate: -185px 0;
  }
}

aside,
dialog,
.date-picker {
  font:
    13px/1.45 Inter-Regular,
    system-ui,
    sans-serif;

  h2,
  strong,
  [aria-current='true'] {
    font-family: Inter-SemiBold, system-ui, sans-serif;
    font-weight: normal;
  }
  a {
    color: var(--link);
  }
  [aria-current='true'] {
    color: inherit;
    text-decoration: none;
  }
  button,
  input,
  .list-item {
    padding: 9px 10px;
    border: 1px solid var(--border);
    border-radius: 10px;
    background: var(--surface);
    font: inherit;
  }
  button:enabled {
    cursor: pointer;
  }
}
aside h2 {
  margin: 10px 0 0;
  font-size: 15px;
}
.row,
.date-picker {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  align-items: center;
}
.list-item {
  display: flex;
  flex-direction: column;
  text-align: left;
  overflow-wrap: anywhere;
}

dialog[open] {
  display: flex;
  flex-direction: column;
  gap: 10px;
  box-sizing: border-box;
  width: 374px;
  max-width: calc(100vw - 16px);
  padding: 14px;
  border: 0;
  border-radius: 20px;
  background: var(--surface);
  font-size: 15px;

  &::backdrop {
    background: rgb(2 6 23 / 55%);
  }
  header {
    display: flex;
    align-items: center;
    justify-content: space-between;
  }
  h2,
  p {
    margin: 0;
    font-size: inherit;
  }
  iframe {
    height: min(680px, 78vh);
    border: 0;
    border-radius: 12px;
  }
  .sensor {
    display: flex;
    flex-direction: column;
    align-items: center;
    padding: 20px;
  }
  .plain-text {
    white-space: pre-wrap;
  }
}
