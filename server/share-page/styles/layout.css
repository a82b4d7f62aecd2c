/* A phone held upright: the map above a sheet. The page scrolls when they do not fit. */
body {
  --margin: max(20px, env(safe-area-inset-left), env(safe-area-inset-right));
  --top: calc(env(safe-area-inset-top) + 16px);
  --panelOverlap: 28px;
}

main {
  display: grid;
  grid-template: minmax(260px, 1fr) auto / minmax(0, 1fr);
  min-height: 100vh;
  min-height: 100dvh;
}

.top-bar {
  position: absolute;
  z-index: 1;
  inset: var(--top) var(--margin) auto;
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 4px;
  pointer-events: none;
}

.stage {
  margin-bottom: calc(-1 * var(--panelOverlap));
  padding: calc(var(--top) + 44px) 0 var(--panelOverlap);
}

.panel {
  padding: 24px var(--margin) max(16px, env(safe-area-inset-bottom));
  border-radius: 28px 28px 0 0;
}

/* A wide window: the panel floats over the map's left side. */
@media (min-width: 720px) {
  body {
    --margin: max(24px, env(safe-area-inset-left), env(safe-area-inset-right));
    --top: 24px;
    --panelOverlap: 0px;
    --panelWidth: 380px;
  }

  main {
    display: block;
    padding: calc(var(--top) + 60px) var(--margin) 40px;
  }

  .top-bar {
    width: var(--panelWidth);
  }

  .stage {
    position: fixed;
    inset: 0;
    padding: 0 0 0 calc(var(--margin) + var(--panelWidth));
  }

  .panel {
    width: var(--panelWidth);
    padding: 24px 24px 20px;
    border-radius: 28px;
  }
}

/* After the trip, one card remains in the middle. */
[data-status='ended'] {
  --panelOverlap: 0px;

  main {
    display: flex;
    align-items: center;
    justify-content: center;
    padding: calc(var(--top) + 60px) var(--margin);
  }

  .top-bar {
    justify-content: center;
    width: auto;
  }

  .stage {
    position: fixed;
    inset: 0;
  }

  .panel {
    gap: 20px;
    width: 100%;
    max-width: 400px;
    padding: 32px 24px 24px;
    border-radius: 28px;
    text-align: center;
    text-wrap: balance;
  }

  h1 {
    margin-bottom: 8px;
    font-size: 1.875rem;
  }
}
