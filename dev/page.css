html,
body {
  height: 100%;
  margin: 0;
}

#phone {
  display: flex;
  height: 100%;
  overflow: clip;
}

#phone * {
  scrollbar-width: none;
}

#panel {
  display: none;
}

/* Wider than a tablet held upright: the app sits in a phone's frame, beside the panel. */
@media (min-width: 900px) {
  body {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 56px;
    background: light-dark(#d9dfdf, #07090a);
  }

  #phone {
    flex: none;
    width: 390px;
    height: min(844px, 100% - 48px);
    border: 10px solid light-dark(#1a1f21, #2f383b);
    border-radius: 38px;
    box-shadow: 0 24px 60px #0004;
  }

  #panel {
    display: block;
    width: 380px;
    max-height: 100%;
    overflow-y: auto;
  }
}
