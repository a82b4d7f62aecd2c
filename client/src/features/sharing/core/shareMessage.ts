import type { DeviceService } from '../../../ports/DeviceService';

export const buildShareMessage = (url: string): string => `Follow my Sameway ride live: ${url}`;

/** iOS separates the body from the number with `&`, and Android with `?`. */
export const buildSmsUrl = (platform: DeviceService['platform'], phone: string, body: string): string =>
  `sms:${phone}${platform === 'ios' ? '&' : '?'}body=${encodeURIComponent(body)}`;
