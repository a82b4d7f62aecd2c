import { createServer, type Server } from 'node:http';
import type { Pool } from 'pg';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';

const DURATION_BUCKETS_SECONDS = [0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 10];

export type Metrics = {
  /** `startedAtMs` is a value of `performance.now()`. */
  recordRequest: (route: string, status: number, startedAtMs: number) => void;
  /** `outcome` is `ok` or an error code. */
  recordEvent: (event: string, outcome: string, startedAtMs: number) => void;
  /** Creates the server, not yet listening, that answers `GET /metrics`. */
  createMetricsServer: () => Server;
};

type MetricSources = { pool: Pool | null; getSocketCount: () => number };

export const createMetrics = ({ pool, getSocketCount }: MetricSources): Metrics => {
  const registry = new Registry();

  const createHistogram = (name: string, help: string, labelNames: string[]): Histogram =>
    new Histogram({ name, help, labelNames, buckets: DURATION_BUCKETS_SECONDS, registers: [registry] });

  const registerGauge = (name: string, help: string, getValue: () => number): void => {
    const gauge: Gauge = new Gauge({
      name,
      help,
      registers: [registry],
      collect: () => gauge.set(getValue()),
    });
  };

  const requestDuration = createHistogram(
    'sameway_http_request_duration_seconds',
    'Duration of API requests',
    ['route', 'status'],
  );
  const eventDuration = createHistogram(
    'sameway_socket_event_duration_seconds',
    'Duration of client events',
    ['event', 'outcome'],
  );
  registerGauge('sameway_sockets', 'Connected app sockets', getSocketCount);
  if (pool) {
    registerGauge('sameway_database_connections', 'Open connections of the pool', () => pool.totalCount);
    registerGauge(
      'sameway_database_waiting_queries',
      'Queries waiting for a connection',
      () => pool.waitingCount,
    );
  }

  const getElapsedSeconds = (startedAtMs: number): number => (performance.now() - startedAtMs) / 1_000;

  return {
    recordRequest: (route, status, startedAtMs) =>
      requestDuration.observe({ route, status }, getElapsedSeconds(startedAtMs)),
    recordEvent: (event, outcome, startedAtMs) =>
      eventDuration.observe({ event, outcome }, getElapsedSeconds(startedAtMs)),
    createMetricsServer: () => {
      collectDefaultMetrics({ register: registry });
      return createServer((request, response) => {
        if (request.url !== '/metrics') return void response.writeHead(404).end();
        registry.metrics().then(
          (text) => response.writeHead(200, { 'content-type': registry.contentType }).end(text),
          () => response.writeHead(500).end(),
        );
      });
    },
  };
};
