/* In a browser expo-router reports no safe-area insets, so this padding stands in for them. */
.phone {
  display: flex;
  flex: 1;
  min-width: 0;
  overflow: clip;
  padding: env(safe-area-inset-top) 0 env(safe-area-inset-bottom);
  color-scheme: light dark;
  background: light-dark(#f5f6f8, #0a0c10);
}

/* Continues an open sheet's backdrop and surface into that padding. */
.phone:has([aria-modal='true']) {
  background: linear-gradient(light-dark(#626263, #040506) 50%, light-dark(#fff, #14171d) 50%);
}

.phone > * {
  overflow: clip;
}

.phone * {
  scrollbar-width: none;
}

.panel {
  display: none;
}

/* A window wider than a phone gets a 390×844 frame. */
@media (min-width: 760px) {
  #root {
    align-items: center;
    justify-content: center;
    gap: 48px;
    background: #2a2e37;
  }

  .phone {
    flex: none;
    box-sizing: border-box;
    width: 390px;
    height: min(844px, 100vh - 24px);
    padding: 47px 0 34px;
    border-radius: 48px;
    box-shadow: 0 0 0 6px #000;
  }

  .panel {
    display: block;
    width: 280px;
    color: #f4f6f8;
    font:
      14px/20px Inter_400Regular,
      sans-serif;
  }

  .panel h2 {
    margin: 28px 0 12px;
    font:
      16px/20px Inter_600SemiBold,
      sans-serif;
  }

  .panel :is(label, code) {
    display: flex;
    align-items: center;
    justify-content: space-between;
    margin: 10px 0;
  }

  .panel select {
    width: 150px;
    padding: 6px;
    border: 0;
    border-radius: 8px;
    color: inherit;
    background: #14171d;
  }
}
