.desktop-page {
  --phone-height: min(844px, 100vh - 48px);

  display: flex;
  flex: 1;
  gap: clamp(16px, 4vw, 48px);
  align-items: center;
  justify-content: center;
  padding: 0 16px;
  background: #111;
  color: #fff;
  color-scheme: dark;
  font:
    14px/20px NotoSans-Regular,
    sans-serif;
}

.phone {
  flex: none;
  width: 390px;
  height: var(--phone-height);
  border: 8px solid #363636;
  border-radius: 32px;
}

.panel {
  display: flex;
  flex-direction: column;
  gap: 12px;
  width: 400px;
  height: var(--phone-height);
  overflow-y: auto;
  scrollbar-width: thin;

  h1,
  h2,
  strong {
    margin: 0;
    font:
      15px/24px NotoSans-Bold,
      sans-serif;
  }

  h1 {
    font-size: 19px;
  }

  p,
  small {
    margin: 0;
    color: #a6a6a6;
    font-size: 13px;
  }

  p[role='alert'] {
    color: #ff7a70;
  }

  pre {
    margin: 0;
    font: inherit;
    overflow-wrap: anywhere;
    white-space: pre-wrap;
  }

  section {
    padding: 12px 16px;
    border-radius: 10px;
    background: #1c1c1c;
  }

  header,
  .row {
    display: flex;
    flex: none;
    gap: 12px;
    align-items: center;
    justify-content: space-between;
    min-height: 40px;
    overflow-wrap: anywhere;
  }

  button,
  select,
  ::file-selector-button {
    flex: none;
    padding: 6px 12px;
    border: 0;
    border-radius: 8px;
    background: #333;
    color: inherit;
    font: inherit;
    cursor: pointer;
  }

  button:hover,
  select:hover {
    background: #404040;
  }

  select,
  input[type='file'] {
    width: 240px;
    font: inherit;
  }

  input[type='checkbox'] {
    width: 20px;
    height: 20px;
    margin: 0;
    accent-color: #62c268;
  }

  .notification {
    display: grid;
    width: 100%;
    margin-top: 8px;
    text-align: left;
  }
}
