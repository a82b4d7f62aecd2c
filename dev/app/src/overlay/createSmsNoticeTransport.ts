import { createNetworkTransport } from '@sameway/client/src/adapters/network/createNetworkTransport';
import type { Transport } from '@sameway/client/src/ports/Transport';
import { codeRequestSchema } from '@sameway/contracts';
import { createDevApi } from '@sameway/dev-backend/devServer/devApi';
import { showNotice } from './noticeStore';

/** The app's real transport, which also shows the SMS that follows each request for a code. */
export const createSmsNoticeTransport = (apiUrl: string): Transport => {
  const transport = createNetworkTransport(apiUrl);

  const showSms = async (requestBody: unknown): Promise<void> => {
    const message = await createDevApi(apiUrl).getLatestSms(codeRequestSchema.parse(requestBody).phone);
    if (message) showNotice({ source: 'Messages', text: message.text });
  };

  return {
    ...transport,
    sendRequest: async (name, request, accessToken) => {
      const response = await transport.sendRequest(name, request, accessToken);
      if (name === 'requestCode' && 'body' in request) await showSms(request.body);
      return response;
    },
  };
};
