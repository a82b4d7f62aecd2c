import type { PrivacyPrefs } from '@sameway/contracts';
import { renderApp } from '@sameway/dev-app/src/testing/renderApp';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { ConnectionError } from '../../../ports/Transport';
import { RuntimeContext } from '../../../runtime/runtimeContext';
import { usePrivacyPrefs, useUpdatePrivacyPrefs } from './privacyQueries';

const renderPrivacyHooks = async () => {
  const rejecters: ((error: Error) => void)[] = [];
  const updatePrivacyPrefs = () => new Promise<PrivacyPrefs>((_resolve, reject) => rejecters.push(reject));
  const { runtime } = await renderApp({ routes: { updatePrivacyPrefs } });
  const { result } = renderHook(
    () => ({ prefs: usePrivacyPrefs().data, update: useUpdatePrivacyPrefs().mutate }),
    {
      wrapper: ({ children }) => (
        <RuntimeContext value={runtime}>
          <QueryClientProvider client={runtime.queryClient}>{children}</QueryClientProvider>
        </RuntimeContext>
      ),
    },
  );
  await waitFor(() => expect(result.current.prefs).toBeDefined());
  const failFirstRequest = () => rejecters[0]!(new ConnectionError('timeout', 'updatePrivacyPrefs'));
  return { result, failFirstRequest };
};

test('applies a change before the server answers', async () => {
  const { result } = await renderPrivacyHooks();

  act(() => result.current.update({ pushChat: false }));

  await waitFor(() => expect(result.current.prefs?.pushChat).toBe(false));
});

test('reverts a failed change and keeps a later one', async () => {
  const { result, failFirstRequest } = await renderPrivacyHooks();
  act(() => result.current.update({ pushChat: false }));
  act(() => result.current.update({ firstNameOnly: false }));
  await waitFor(() => expect(result.current.prefs).toMatchObject({ pushChat: false, firstNameOnly: false }));

  failFirstRequest();

  await waitFor(() => expect(result.current.prefs).toMatchObject({ pushChat: true, firstNameOnly: false }));
});
