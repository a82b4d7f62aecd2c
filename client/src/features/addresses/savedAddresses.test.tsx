import { ApiError, type SavedAddress } from '@sameway/contracts';
import { pressButton } from '@sameway/dev-app/src/testing/pressButton';
import { renderApp } from '@sameway/dev-app/src/testing/renderApp';
import { REQUEST_ROUTES, SAVED_GYM, toPage } from '@sameway/dev-app/src/testing/requestFixtures';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

const renderWithSavedAddresses = (path = '/settings/saved-addresses') => {
  let savedAddresses: SavedAddress[] = [SAVED_GYM];
  return renderApp({
    path,
    routes: {
      ...REQUEST_ROUTES,
      listSavedAddresses: () => toPage(savedAddresses),
      addSavedAddress: ({ body }) => {
        const saved = { ...body, id: body.name };
        savedAddresses = [...savedAddresses, saved];
        return saved;
      },
      updateSavedAddress: () => Promise.reject(new ApiError('internal_error', 'internal_error')),
      removeSavedAddress: ({ params }) => {
        savedAddresses = savedAddresses.filter(({ id }) => id !== params.id);
      },
    },
  });
};

const chooseCentralStation = async () => {
  fireEvent.changeText(await screen.findByLabelText('Address'), 'centr');
  await pressButton(/Central Station/);
};

test('sets Work from its chip on Home', async () => {
  const { server } = await renderWithSavedAddresses('/');
  await pressButton('Work');

  await chooseCentralStation();

  await screen.findByText('Work saved');
  expect(server.listRequests('addSavedAddress')).toMatchObject([
    { body: { kind: 'work', address: { label: 'Central Station' } } },
  ]);
});

test('lists an address that was picked on the map', async () => {
  const { getPath } = await renderWithSavedAddresses();
  await pressButton(/Add Home/);
  await pressButton('Pick on map');

  await pressButton('Use this spot');

  await waitFor(() => expect(getPath()).toBe('/settings/saved-addresses'));
  expect(await screen.findByText('18 Linden Avenue')).toBeOnTheScreen();
});

test('hides the sheet while another screen covers its own', async () => {
  await renderWithSavedAddresses();
  await pressButton(/Gym/);

  await pressButton(/Change/);

  await waitFor(() =>
    expect(screen.queryAllByText('Edit address', { includeHiddenElements: true }).length).toBe(0),
  );
});

test('keeps a typed name while the address is changed', async () => {
  await renderWithSavedAddresses();
  await pressButton(/Gym/);
  fireEvent.changeText(screen.getByLabelText('Name'), 'Pool');

  await pressButton(/Change/);
  await chooseCentralStation();

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Pool');
});

test('keeps the typed name when saving fails', async () => {
  await renderWithSavedAddresses();
  await pressButton(/Gym/);
  fireEvent.changeText(screen.getByLabelText('Name'), 'Pool');

  await pressButton('Save');

  await screen.findByText(/went wrong on our side/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Pool');
});

test('lists an address whose save failed after the server stored it', async () => {
  const { server } = await renderWithSavedAddresses();
  await pressButton(/Add Home/);
  server.routes.addSavedAddress = ({ body }) => {
    server.routes.listSavedAddresses = () => toPage([{ ...body, id: 'home' }]);
    throw new ApiError('internal_error', 'internal_error');
  };

  await chooseCentralStation();

  expect(await screen.findByRole('button', { name: 'Home' })).toBeOnTheScreen();
});

test('removes an address after confirmation', async () => {
  await renderWithSavedAddresses();
  await pressButton(/Gym/);
  await pressButton('Remove address');

  await pressButton('Remove');

  expect(await screen.findByText('Your other regulars')).toBeOnTheScreen();
});
