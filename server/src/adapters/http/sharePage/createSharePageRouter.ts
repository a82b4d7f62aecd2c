import { ApiError, HTTP_STATUS_BY_ERROR_CODE, shareTokenSchema, type SharedTrip } from '@sameway/contracts';
import { Router, type Request, type RequestHandler } from 'express';
import { contentSecurityPolicy } from 'helmet';
import path from 'node:path';
import { ENDED_TRIP } from '../../../core/sharing/sharedTrip';
import type { Logger } from '../../../ports/Logger';
import { toErrorBody } from '../../protocol/toErrorBody';
import { ASSET_PATH, buildAssets, type Assets } from './buildAssets';
import { renderPage } from './renderPage';
import type { ShareMap } from './shareMap';

type SharePageDependencies = {
  getSharedTrip: (token: string) => Promise<SharedTrip>;
  map: ShareMap;
  logger: Logger;
};

let assetsPromise: Promise<Assets> | undefined;

/** Builds on the first request, and again after a failure. */
const loadAssets = (): Promise<Assets> =>
  (assetsPromise ??= buildAssets().catch((error: unknown) => {
    assetsPromise = undefined;
    throw error;
  }));

const createPolicy = ({ origins }: ShareMap): RequestHandler =>
  contentSecurityPolicy({
    useDefaults: false,
    directives: {
      defaultSrc: "'none'",
      scriptSrc: "'self'",
      workerSrc: "'self'",
      styleSrc: "'self'",
      fontSrc: "'self'",
      // MapLibre decodes images from data: and blob: URLs.
      imgSrc: ["'self'", 'data:', 'blob:', ...origins],
      connectSrc: ["'self'", ...origins],
      baseUri: "'none'",
      formAction: "'none'",
      frameAncestors: "'none'",
    },
  });

const chooseEncoding = (request: Request): 'br' | 'gzip' | 'identity' =>
  (['br', 'gzip'] as const).find((encoding) => request.acceptsEncodings(encoding)) ?? 'identity';

const sendAsset: RequestHandler<{ fileName: string }> = async (request, response) => {
  const { fileName } = request.params;
  const asset = (await loadAssets()).byFileName.get(fileName);
  if (!asset) throw new ApiError('not_found', 'The share page has no asset with this name');
  const encoding = chooseEncoding(request);
  if (encoding !== 'identity') response.set('Content-Encoding', encoding);
  response
    .set('Cache-Control', 'public, max-age=31536000, immutable')
    .vary('Accept-Encoding')
    .type(path.extname(fileName))
    .send(asset[encoding]);
};

/** Serves the page that a share link opens. The token is in the URL, so the page is never stored or indexed. */
export const createSharePageRouter = ({ getSharedTrip, map, logger }: SharePageDependencies): Router => {
  const sendPage: RequestHandler<{ token: string }> = async (request, response) => {
    const { token } = request.params;
    const { urls: assetUrls } = await loadAssets();
    let trip: SharedTrip | null = null;
    try {
      trip = shareTokenSchema.safeParse(token).success ? await getSharedTrip(token) : ENDED_TRIP;
    } catch (error) {
      // A failure must not read as "Trip ended". The page goes on to load the trip through its socket.
      response.status(HTTP_STATUS_BY_ERROR_CODE[toErrorBody(error, 'share page', logger).code]);
    }
    response
      .set({
        'Cache-Control': 'no-store',
        'Referrer-Policy': 'no-referrer',
        'X-Robots-Tag': 'noindex, nofollow',
      })
      .send(renderPage({ token, trip, map, assetUrls }));
  };

  // The policy covers the assets too, because a worker takes its policy from its own response.
  return Router()
    .use('/share', createPolicy(map))
    .get(`${ASSET_PATH}/:fileName`, sendAsset)
    .get('/share/:token', sendPage);
};
