import { ApiError, type TrustedContact } from '@sameway/contracts';
import { createDeferred } from '@sameway/dev-app/src/testing/asyncControl';
import { buildRide, DRIVER, RIDER } from '@sameway/dev-app/src/testing/fixtures';
import { pressButton } from '@sameway/dev-app/src/testing/pressButton';
import { renderApp } from '@sameway/dev-app/src/testing/renderApp';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

const PHOTO = { uri: 'file:///photo.jpg', bytes: new ArrayBuffer(8) };
const PHOTO_URL = 'https://sameway.test/photos/1';

const failRequest = (): never => {
  throw new ApiError('internal_error', 'The test refuses the request');
};

describe('profile', () => {
  const path = '/settings/profile';

  test('keeps the typed name when saving fails', async () => {
    await renderApp({ path, routes: { updateProfile: failRequest } });
    fireEvent.changeText(await screen.findByLabelText('Your name'), 'Maya Berg');

    await pressButton('Save name');

    expect(await screen.findByText(/Something went wrong on our side/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Maya Berg');
  });

  test('withdraws the discard question when a slow save succeeds', async () => {
    const response = createDeferred<typeof RIDER>();
    await renderApp({ path, routes: { updateProfile: () => response.promise } });
    fireEvent.changeText(await screen.findByLabelText('Your name'), 'Maya Berg');
    await pressButton('Save name');
    await pressButton('Back');
    await screen.findByText('Discard your changes?');

    await act(async () => response.resolve({ ...RIDER, displayName: 'Maya Berg' }));

    await waitFor(() => expect(screen.queryByText('Discard your changes?')).not.toBeOnTheScreen());
  });

  test('retries a failed upload with the same photo', async () => {
    const { runtime, server } = await renderApp({ path, routes: { uploadUserPhoto: failRequest } });
    jest.mocked(runtime.services.device.pickPhoto).mockResolvedValueOnce(PHOTO);
    await pressButton('Add a photo');
    await screen.findByRole('button', { name: 'Retry' });
    server.routes.uploadUserPhoto = () => ({ ...RIDER, photoUrl: PHOTO_URL });

    await pressButton('Retry');

    await screen.findByRole('button', { name: 'Change photo' });
    expect(server.listRequests('uploadUserPhoto')).toEqual([{ body: PHOTO.bytes }, { body: PHOTO.bytes }]);
  });

  test('reports a photo that the device cannot decode', async () => {
    const { runtime } = await renderApp({ path });
    jest.mocked(runtime.services.device.pickPhoto).mockRejectedValueOnce(new Error('Decoding failed'));

    await pressButton('Add a photo');

    expect(await screen.findByText(/We couldn’t open that photo/)).toBeOnTheScreen();
  });

  test('removes the photo', async () => {
    await renderApp({
      path,
      user: { ...RIDER, photoUrl: PHOTO_URL },
      routes: { deleteUserPhoto: () => RIDER },
    });

    await pressButton('Remove');
    await pressButton('Remove photo');

    expect(await screen.findByRole('button', { name: 'Add a photo' })).toBeOnTheScreen();
  });
});

describe('vehicle', () => {
  const path = '/settings/vehicle';
  const vehicle = DRIVER.vehicle!;

  test('keeps the typed details when saving fails', async () => {
    await renderApp({ path, user: DRIVER, routes: { saveVehicle: failRequest } });
    fireEvent.changeText(await screen.findByLabelText('Model'), 'Corolla');

    await pressButton('Save vehicle');

    expect(await screen.findByText(/Something went wrong on our side/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Model')).toHaveDisplayValue('Corolla');
  });

  test('keeps the chosen photo when only its upload fails', async () => {
    const { runtime } = await renderApp({
      path,
      user: DRIVER,
      routes: { saveVehicle: () => vehicle, uploadVehiclePhoto: failRequest },
    });
    jest.mocked(runtime.services.device.pickPhoto).mockResolvedValueOnce(PHOTO);
    await pressButton(/Add a photo/);
    await screen.findByRole('button', { name: 'Change photo' });

    await pressButton('Save vehicle');

    expect(await screen.findByText(/Saved, except for the photo/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Change photo' })).toBeOnTheScreen();
  });

  test('removes the stored photo on saving', async () => {
    const vehicleWithPhoto = { ...vehicle, photoUrl: PHOTO_URL };
    const { runtime } = await renderApp({
      path,
      user: { ...DRIVER, vehicle: vehicleWithPhoto },
      routes: { saveVehicle: () => vehicleWithPhoto, deleteVehiclePhoto: () => vehicle },
    });
    await pressButton('Remove');

    await pressButton('Save vehicle');

    await screen.findByText('Vehicle saved');
    expect(runtime.session.store.getState().user?.vehicle?.photoUrl).toBeNull();
  });

  test('is closed by a ride that the driver accepts, although it has a change', async () => {
    const { server, getPath } = await renderApp({ path, user: DRIVER });
    fireEvent.changeText(await screen.findByLabelText('Model'), 'Corolla');

    await act(async () => server.sendRide(buildRide({ status: 'accepted', viewerRole: 'driver' })));
    await act(async () => router.back());

    expect(getPath()).toBe('/');
  });

  test('asks before discarding a change', async () => {
    await renderApp({ path: '/settings', user: DRIVER });
    await pressButton(/^Vehicle/);
    fireEvent.press(await screen.findByRole('radio', { name: 'Purple' }));

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('trusted contacts', () => {
  const ELIN = { id: '00000000-0000-4000-8000-000000000020', name: 'Elin', phone: '+46701740605' };

  const renderContacts = (initialContacts: TrustedContact[]) => {
    let items = initialContacts;
    return renderApp({
      path: '/settings/trusted-contacts',
      routes: {
        listTrustedContacts: () => ({ items, nextCursor: null }),
        updateTrustedContact: ({ params, body }) => {
          const contact = { ...params, ...body };
          items = [contact];
          return contact;
        },
        removeTrustedContact: () => {
          items = [];
        },
        addTrustedContact: failRequest,
      },
    });
  };

  test('lists an edited name', async () => {
    await renderContacts([ELIN]);
    await pressButton(/^Elin/);
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Elin Berg');

    await pressButton('Save contact');

    expect(await screen.findByRole('button', { name: /^Elin Berg/ })).toBeOnTheScreen();
  });

  test('removes a contact', async () => {
    await renderContacts([ELIN]);

    await pressButton('Remove Elin');
    await pressButton('Remove contact');

    await waitFor(() => expect(screen.queryByText('Elin')).toBeNull());
  });

  test('keeps the typed contact when saving fails', async () => {
    await renderContacts([]);
    await pressButton('Add a contact');
    fireEvent.changeText(await screen.findByLabelText('Name'), ELIN.name);
    fireEvent.changeText(screen.getByLabelText('Phone number'), ELIN.phone);

    await pressButton('Save contact');

    expect(await screen.findByText(/Something went wrong on our side/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue(ELIN.name);
  });

  test('offers no sixth contact', async () => {
    await renderContacts(Array.from({ length: 5 }, (_, index) => ({ ...ELIN, id: `${index}` })));

    await screen.findByText('5 of 5 contacts');

    expect(screen.queryByRole('button', { name: 'Add a contact' })).toBeNull();
  });
});
