.stage {
  position: relative;
  display: grid;
  place-items: center;
  overflow: hidden;
  background: var(--mapLand);
  isolation: isolate;
}

.backdrop,
.map-layer,
#map {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}

/* The backdrop is decoration. It fades toward the edges, so that nobody takes it for the car's surroundings. */
.backdrop {
  mask-image: radial-gradient(closest-side, #000 15%, rgb(0 0 0 / 12%) 130%);
}

.backdrop-buildings {
  fill: var(--mapBuilding);
}

.backdrop-park {
  fill: var(--mapPark);
}

.backdrop-roads {
  fill: none;
  stroke: var(--mapRoad);
  stroke-width: 7;
}

.placeholder {
  position: relative;
  display: grid;
  justify-items: center;
  gap: min(72px, 8vh);
  isolation: isolate;
}

.map-message {
  position: relative;
  padding: 8px 16px;
  font-size: 0.8125rem;
  font-weight: 700;
  text-align: center;
}

.beacon {
  position: relative;
  display: grid;
  place-items: center;
  width: 72px;
  height: 72px;
  border-radius: 50%;
  background: var(--background);
  box-shadow: var(--floatingShadow);
  color: var(--primary);

  &::before,
  &::after {
    content: '';
    position: absolute;
    z-index: -1;
    inset: -24px;
    border-radius: 50%;
    background: var(--primary);
    opacity: 0.16;
    animation: pulse 2.8s ease-out infinite;
  }

  &::after {
    inset: -56px;
    animation-delay: -0.5s;
  }
}

.beacon-car {
  width: 48px;
  height: 48px;
  rotate: 76deg;
}

.beacon-no-map {
  display: none;
  color: var(--muted);
  font-size: 26px;
}

[data-map='unavailable'] {
  .placeholder {
    gap: 16px;
  }

  .beacon::before,
  .beacon::after,
  .beacon-car {
    display: none;
  }

  .beacon-no-map {
    display: block;
  }
}

/* A hidden map keeps its size, so it loads the right tiles. */
.map-layer {
  background: var(--mapLand);
  visibility: hidden;
  opacity: 0;
  transition: opacity 0.3s;
}

[data-map='ready'] {
  .map-layer {
    visibility: visible;
    opacity: 1;
  }

  .placeholder {
    display: none;
  }
}

.car {
  width: 68px;
  height: 68px;
  padding: 12px;
  border-radius: 50%;
  background: rgb(34 197 94 / 22%);
  color: var(--primary);

  svg {
    width: 100%;
    height: 100%;
  }
}

body:not([data-signal='live']) .car {
  background: rgb(100 116 139 / 22%);
  color: #64748b;

  svg {
    opacity: 0.65;
  }
}

.map-buttons {
  position: absolute;
  right: var(--margin);
  bottom: calc(var(--panelOverlap) + 40px);
  display: grid;
  gap: 8px;

  button {
    display: grid;
    place-items: center;
    width: 44px;
    height: 44px;
    padding: 0;
    border: 0;
    color: inherit;
    font-size: 18px;
    cursor: pointer;
  }
}

@media not (hover: hover) {
  .map-buttons .zoom {
    display: none;
  }
}

.map-credits {
  position: absolute;
  inset: auto 12px calc(var(--panelOverlap) + 6px);
  display: flex;
  flex-wrap: wrap-reverse;
  align-items: flex-start;
  gap: 4px;
  pointer-events: none;

  p {
    display: flex;
    gap: 8px;
    margin-left: auto;
    padding: 1px 6px;
    border-radius: 6px;
    background: var(--background);
    font-size: 10px;
  }

  a {
    color: var(--muted);
    text-decoration: none;
    pointer-events: auto;
  }

  /* Mapbox's brand guidelines allow only its black and its white logo. */
  .map-logo path {
    fill: #0e1012;

    @media (prefers-color-scheme: dark) {
      fill: #ffffff;
    }
  }

  .map-logo svg {
    display: block;
    width: 80px;
  }
}

@keyframes pulse {
  from {
    scale: 0.5;
    opacity: 0.35;
  }

  to {
    scale: 1.35;
    opacity: 0;
  }
}
