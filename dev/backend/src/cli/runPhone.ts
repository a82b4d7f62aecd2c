import { networkInterfaces } from 'node:os';
import { openPostgresStorage } from '../devServer/devStorage';
import { startPhoneMetro } from '../devServer/expo';
import { choosePort, runDevCommand } from '../devServer/runDevCommand';
import { startDevBackend } from '../devServer/startDevBackend';

const findLanAddress = (): string => {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  if (!address)
    throw new Error('This computer has no local network address. Connect it, or set LAN_ADDRESS.');
  return address;
};

runDevCommand(async (registerCleanup) => {
  const lanAddress = process.env.LAN_ADDRESS || findLanAddress();
  const publicUrl = `http://${lanAddress}:${await choosePort()}`;
  const storage = await openPostgresStorage();
  await startDevBackend({ storage, host: '0.0.0.0', publicUrl, middleware: [], registerCleanup });

  console.log(`
The backend is running at ${publicUrl}. Anyone on this network can sign in to its accounts.
Open the development build on a phone in the same network. Ctrl-C stops everything.
`);
  const { MAPBOX_PUBLIC_TOKEN, EXPO_PUBLIC_MAPBOX_TOKEN = MAPBOX_PUBLIC_TOKEN } = process.env;
  if (!EXPO_PUBLIC_MAPBOX_TOKEN)
    console.warn('MAPBOX_PUBLIC_TOKEN is not set, so the phone draws no map tiles.\n');

  const variables = {
    EXPO_PUBLIC_API_URL: publicUrl,
    EXPO_PUBLIC_MAPBOX_TOKEN,
    REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
  };
  startPhoneMetro(variables, registerCleanup);
});
