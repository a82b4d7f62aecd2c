import type { Coordinates } from '@sameway/contracts';

/** The routes that the development backend adds beside the API. Both dev entries import this module. */
export const DEV_API_PATH = '/dev-api';
export const MAP_PATH = `${DEV_API_PATH}/map`;

export type DevApi = {
  getDefaultPosition: () => Promise<Coordinates>;
  /** The latest message that the SMTP sink has received for `phone`, which is in E.164 form. */
  getLatestSms: (phone: string) => Promise<{ text: string; code: string } | null>;
};

export const createDevApi = (apiUrl: string): DevApi => {
  const fetchJson = async <Body>(path: string): Promise<Body> => {
    const response = await fetch(`${apiUrl}${DEV_API_PATH}${path}`);
    if (!response.ok) throw new Error(`GET ${DEV_API_PATH}${path} answered ${response.status}`);
    return (await response.json()) as Body;
  };

  return {
    getDefaultPosition: () => fetchJson('/default-position'),
    getLatestSms: (phone) => fetchJson(`/latest-sms/${encodeURIComponent(phone)}`),
  };
};
