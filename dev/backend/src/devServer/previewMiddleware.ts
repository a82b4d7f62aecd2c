import { ROUTES } from '@sameway/contracts';
import express, { type RequestHandler } from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';

const getFirstSegment = (path: string): string => path.split(/[/?]/)[1] ?? '';

const SERVER_SEGMENTS = new Set([
  ...Object.values(ROUTES).map((route) => getFirstSegment(route.path)),
  'health',
  'openapi.json',
  'photos',
  'share',
  'socket.io',
]);

// The preview shares the API's origin, so the server needs no CORS.
const isPreviewPath = (path: string): boolean => !SERVER_SEGMENTS.has(getFirstSegment(path));

/** Serves the preview from a running Metro, including its WebSockets for Fast Refresh. */
export const createMetroProxy = (metroUrl: string): RequestHandler =>
  createProxyMiddleware({ target: metroUrl, pathFilter: isPreviewPath, ws: true });

/** Serves the preview from the output directory of `expo export`. */
export const createExportRouter = (exportDirectory: string): RequestHandler =>
  express
    .Router()
    .use((request, _response, next) => next(isPreviewPath(request.path) ? undefined : 'router'))
    .use(express.static(exportDirectory))
    .use((_request, response) => response.sendFile('index.html', { root: exportDirectory }));
