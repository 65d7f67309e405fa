.panel {
  --accent: light-dark(#0b4f5c, #7fd1de);
  --card: light-dark(#ffffff, #1a2022);
  --ink: light-dark(#1a1f21, #eaeeef);
  display: grid;
  gap: 10px;
  padding: 12px 0 24px;
  color: light-dark(#465155, #a3b0b4);
  font: 13px/1.45 Inter-Regular;

  h2 {
    margin: 12px 0 0;
    color: var(--accent);
    font: 16px Manrope-Bold;
  }
  p {
    margin: 0;
  }
  [role='alert'] {
    color: light-dark(#b3261e, #ffb4ab);
  }
  b,
  label {
    color: var(--ink);
    font: 13px/1.45 Inter-SemiBold;
  }
  p a {
    color: var(--accent);
    font-family: Inter-SemiBold;
  }
  code {
    padding: 1px 5px;
    border-radius: 5px;
    background: var(--card);
    color: var(--ink);
  }
  label {
    display: flex;
    align-items: center;
    gap: 8px;
    cursor: pointer;
  }
  input {
    width: 18px;
    height: 18px;
    margin: 0;
    accent-color: var(--accent);
  }
  img {
    width: 100%;
    height: 56px;
    margin-bottom: 6px;
    border-radius: 6px;
    background: white;
    object-fit: contain;
  }

  .cards {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 8px;
  }

  .cards > * {
    display: grid;
    padding: 10px;
    border: 2px solid transparent;
    border-radius: 14px;
    background: var(--card);
    color: inherit;
    font: inherit;
    text-align: left;
    text-decoration: none;
    cursor: pointer;
  }

  [aria-current='true'],
  [aria-pressed='true'] {
    border-color: var(--accent);
  }
}
