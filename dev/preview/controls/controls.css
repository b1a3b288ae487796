.preview {
  color: #e2e8f0;
  color-scheme: dark;
  font:
    13px system-ui,
    sans-serif;

  & h1,
  & h2,
  & p {
    margin: 0;
  }
  & h1 {
    font-size: 17px;
  }
  & h2 {
    font-size: 15px;
  }
  & legend {
    padding: 0 0 6px;
    color: #94a3b8;
    font-weight: 600;
  }
  & fieldset,
  & form {
    display: grid;
    gap: 6px;
    min-width: 0;
    margin: 0;
    padding: 0;
    border: 0;
  }
  & label,
  & .row {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 6px;
  }
  & button,
  & select,
  & input[type="number"] {
    box-sizing: border-box;
    height: 28px;
    padding: 0 8px;
    border: 1px solid #475569;
    border-radius: 8px;
    background: #1e293b;
    color: inherit;
    font: inherit;
  }
  & label select,
  & input[type="number"] {
    width: 124px;
  }
  & input[type="checkbox"] {
    width: 16px;
    height: 16px;
    accent-color: #f97316;
  }
  & button {
    cursor: pointer;
  }
  & button:hover {
    background: #334155;
  }
  & .row button {
    flex: 1;
  }
  & [role="status"] {
    color: #fdba74;
  }
  & [role="alert"] {
    color: #fca5a5;
  }

  & .panel {
    display: grid;
    align-content: start;
    gap: 14px;
    box-sizing: border-box;
    width: 256px;
    padding: 12px;
    overflow-y: auto;
    background: #0f172a;
  }

  & .desktop {
    position: fixed;
    inset: 0;
    overflow: auto;
    background: #0f172a;
  }
  & header {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 24px;
    height: 52px;
  }
  & main {
    display: flex;
    justify-content: safe center;
    gap: 24px;
  }
  & .phone {
    display: flex;
    flex: none;
    gap: 4px;
    height: min(860px, 100vh - 64px);
  }
  & iframe {
    width: 390px;
    border: 8px solid #334155;
    border-radius: 24px;
  }

  & .drawer {
    position: fixed;
    top: 0;
    right: 0;
    z-index: 1;
  }
  & .drawer .panel {
    height: 100vh;
  }
  & summary {
    position: absolute;
    top: 45vh;
    right: 100%;
    width: 12px;
    height: 56px;
    border-radius: 8px 0 0 8px;
    background: #64748b80;
    list-style: none;
    cursor: pointer;
  }
}
