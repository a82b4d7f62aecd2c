import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createNativeServices } from './src/adapters/createNativeServices';
import { Root } from './src/Root';
import { createAppRuntime } from './src/runtime/createAppRuntime';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const mapboxToken = process.env.EXPO_PUBLIC_MAPBOX_TOKEN;
if (!apiUrl || !mapboxToken) throw new Error('EXPO_PUBLIC_API_URL and EXPO_PUBLIC_MAPBOX_TOKEN must be set');

// The runtime starts at module scope because the location task can launch the app without mounting a view.
const runtime = createAppRuntime(createNativeServices({ apiUrl, mapboxToken }));

registerRootComponent(() => createElement(Root, { runtime }));
