*,
::before,
::after {
  box-sizing: border-box;
  margin: 0;
}

body {
  --floatingShadow: 0 4px 16px rgb(2 6 23 / 18%);
  background: var(--background);
  color: var(--foreground);
  font:
    500 0.9375rem / 1.4 'Plus Jakarta Sans Variable',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: 100%;
}

/* A shadow alone does not separate two dark surfaces. */
@media (prefers-color-scheme: dark) {
  body {
    --floatingShadow: 0 0 0 1px var(--border), 0 4px 16px rgb(2 6 23 / 40%);
  }
}

[hidden] {
  display: none !important;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

a:active,
button:active {
  opacity: 0.6;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

.icon {
  flex: none;
  width: 1.15em;
  height: 1.15em;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.caption {
  color: var(--muted);
  font-size: 0.8125rem;
}

.floating {
  border-radius: 1.375rem;
  background: var(--background);
  box-shadow: var(--floatingShadow);
}

.brand,
.signal {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  padding: 0 16px;
  font-weight: 700;
}

.brand {
  padding-left: 10px;
  font-size: 1.0625rem;
  font-weight: 800;
  letter-spacing: -0.02em;
}

.signal::before {
  content: '';
  flex: none;
  width: 8px;
  height: 8px;
  border-radius: 50%;
  background: var(--primary);
  animation: blink 2s ease-in-out infinite;
}

body:not([data-signal='live']) .signal {
  background: var(--warningFill);
  color: var(--warning);
  font-size: 0.8125rem;

  &::before {
    background: currentColor;
  }
}

@media (max-width: 359px) {
  .brand,
  .signal {
    gap: 6px;
    padding-inline: 10px;
  }
}

@keyframes blink {
  50% {
    opacity: 0.35;
  }
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::before,
  ::after {
    animation: none !important;
    transition: none !important;
  }
}
