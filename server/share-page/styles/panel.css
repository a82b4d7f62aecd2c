.panel {
  position: relative;
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  background: var(--background);
  box-shadow: var(--floatingShadow);
}

h1 {
  font-size: 1.375rem;
  font-weight: 800;
  line-height: 1.25;
  letter-spacing: -0.02em;
}

.subtitle {
  margin-top: 2px;
  color: var(--muted);
}

.steps {
  display: grid;
  grid-template-columns: repeat(4, minmax(0, 1fr));
  gap: 6px;
  padding: 0;
  color: var(--muted);
  font-size: clamp(0.6875rem, 3.2vw, 0.75rem);
  list-style: none;

  li::before {
    content: '';
    display: block;
    height: 5px;
    margin-bottom: 6px;
    border-radius: 3px;
    background: var(--primary);
    transition: background-color 0.4s;
  }
}

/* The current step, and the steps that follow it. */
[data-status='searching'] .steps li:nth-child(1),
[data-status='accepted'] .steps li:nth-child(2),
[data-status='arrived'] .steps li:nth-child(3),
[data-status='in_progress'] .steps li:nth-child(4) {
  color: var(--accent);
  font-weight: 700;

  & ~ li::before {
    background: var(--border);
  }
}

.card {
  padding: 4px 16px;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--surface);
}

.card-row {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 0;
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 52px;
  height: 52px;
  border-radius: 50%;
  background: var(--accentFill);
  color: var(--accent);
  font-size: 20px;
  font-weight: 700;
}

.pending-card .avatar {
  border: 1.5px dashed var(--borderStrong);
  background: none;
  color: var(--muted);
}

.driver {
  flex: 1;
  min-width: 0;
}

.driver-name {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
  font-size: 1.0625rem;
  font-weight: 700;
  line-height: 1.25;
}

.vehicle-artwork {
  flex: none;
  width: 80px;

  g {
    display: none;
  }
}

[data-vehicle='economy'] .vehicle-artwork .economy,
[data-vehicle='comfort'] .vehicle-artwork .comfort,
[data-vehicle='xl'] .vehicle-artwork .xl {
  display: inline;
}

.vehicle-row {
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 8px;
  border-top: 1px solid var(--border);

  :first-child {
    flex: 1 1 6rem;
  }
}

.plate {
  padding: 2px 10px;
  border: 1.5px solid var(--foreground);
  border-radius: 8px;
  background: var(--background);
  font-size: 1.0625rem;
  font-weight: 800;
  letter-spacing: 0.05em;
}

.freshness {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  column-gap: 8px;
  margin-top: -4px;
  padding: 0 14px;
  border-radius: 16px;
  background: var(--fill);
  font-size: 0.8125rem;
  font-weight: 600;

  p,
  a {
    display: flex;
    align-items: center;
    gap: 6px;
    min-height: 44px;
  }

  a {
    gap: 2px;
    color: var(--accent);
    font-weight: 700;
    text-decoration: none;
  }
}

body:not([data-signal='live']) .freshness {
  background: var(--warningFill);

  p,
  a {
    color: var(--warning);
  }
}

.footnote {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
}

.ended-mark {
  display: grid;
  place-items: center;
  width: 88px;
  height: 88px;
  margin: 16px auto;
  border-radius: 50%;
  background: var(--accentFill);
  box-shadow: 0 0 0 14px var(--selectedFill);
  color: var(--accent);
  font-size: 34px;
}

[data-vehicle='none'] .driver-card,
body:not([data-status='searching']) .pending-card,
[data-map='empty'] .freshness,
body:not([data-status='ended']) .ended-mark,
[data-status='unknown'] .steps,
[data-status='ended'] :is(.steps, .signal, .placeholder) {
  display: none;
}
