import { openMemoryStorage } from '../devServer/devStorage';
import { runDevCommand } from '../devServer/runDevCommand';
import { startPreview } from '../devServer/startPreview';

runDevCommand(async (registerCleanup) => startPreview(await openMemoryStorage(), registerCleanup));
