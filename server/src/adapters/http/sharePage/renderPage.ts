import { POSITION_MAX_AGE_MS, SHARE_NAMESPACE, VEHICLE_SHAPES, type SharedTrip } from '@sameway/contracts';
import { Eta } from 'eta';
import path from 'node:path';
import colorsByScheme from '../../../../../client/src/theme/colors.json' with { type: 'json' };
import type { PageData } from '../../../../share-page/pageData';
import { createTripView } from '../../../../share-page/tripView';
import { SOURCE_DIRECTORY, type Assets } from './buildAssets';
import type { ShareMap } from './shareMap';

const eta = new Eta({ views: path.join(SOURCE_DIRECTORY, 'views'), cache: true, rmWhitespace: true });

type PageInput = { token: string; trip: SharedTrip | null; map: ShareMap; assetUrls: Assets['urls'] };

export const renderPage = ({ token, trip, map, assetUrls }: PageInput): string => {
  const pageData: PageData = {
    token,
    trip,
    socketNamespace: SHARE_NAMESPACE,
    positionMaxAgeMs: POSITION_MAX_AGE_MS,
    mapStyles: map.styles,
    mapWorkerUrl: assetUrls.worker,
  };
  const view = createTripView({
    trip,
    serverNowMs: trip && 'serverTime' in trip ? Date.parse(trip.serverTime) : 0,
    positionMaxAgeMs: POSITION_MAX_AGE_MS,
    isReconnecting: trip === null,
    mapStatus: 'loading',
  });
  return eta.render('./page', {
    ...view,
    map,
    assetUrls,
    colorsByScheme,
    vehicleShapes: VEHICLE_SHAPES,
    // An ended trip needs no script, so its page is the same for every token.
    pageData: trip?.status === 'ended' ? null : pageData,
  });
};
