import type { Coordinates } from '@sameway/contracts';
import { Router } from 'express';
import type { SmtpSink } from '../standIns/smtpSink';
import { DEV_API_PATH } from './devApi';

type DevRouterOptions = { defaultPosition: Coordinates; smtpSink: Pick<SmtpSink, 'getLatestMessage'> };

/** Serves what `DevApi` reads. Whoever reaches it can sign in as any user of this server. */
export const createDevRouter = ({ defaultPosition, smtpSink }: DevRouterOptions): Router =>
  Router()
    .get(`${DEV_API_PATH}/default-position`, (_request, response) => {
      response.json(defaultPosition);
    })
    .get(`${DEV_API_PATH}/latest-sms/:phone`, (request, response) => {
      response.set('Cache-Control', 'no-store').json(smtpSink.getLatestMessage(request.params.phone));
    });
