import type { Coordinates, Role } from '@sameway/contracts';

/** The routes that the development backend adds beside the API. */
export const DEV_API_PATH = '/dev-api';
export const MAP_PATH = `${DEV_API_PATH}/map`;

export type TestLogin = { role: Role; phone: string };

export type DevConfig = { defaultPosition: Coordinates; testLogins: TestLogin[] };

export type SmsMessage = { sequence: number; phone: string; text: string; code: string };

export type DevApi = {
  getConfig: () => Promise<DevConfig>;
  /** The latest message to `phone`, or without `phone` to anyone but a simulator. */
  getLatestSms: (phone?: string) => Promise<SmsMessage | null>;
};

export const createDevApi = (apiUrl: string): DevApi => {
  const fetchJson = async <Body>(path: string): Promise<Body> => {
    const response = await fetch(`${apiUrl}${DEV_API_PATH}${path}`);
    if (!response.ok) throw new Error(`GET ${DEV_API_PATH}${path} answered ${response.status}`);
    return (await response.json()) as Body;
  };

  return {
    getConfig: () => fetchJson('/config'),
    getLatestSms: (phone = '') => fetchJson(`/latest-sms?phone=${encodeURIComponent(phone)}`),
  };
};
