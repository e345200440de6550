import { act, render } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { createApp } from '../../apps/guide/src/shell/create-app';
import { createServices } from '../../apps/guide/src/shell/create-services';
import { createEmptyTileMap } from '../../dev/stand-ins/tile-map';
import { createTestPorts } from './test-ports';

/** Renders the whole app at `path`, past onboarding, with its real routes and stores. Use fake timers. */
export async function renderApp(
  path = '/',
  { ports: portOverrides = {}, settings = {}, content = undefined } = {},
) {
  const ports = { ...createTestPorts(content), tileMap: createEmptyTileMap(), ...portOverrides };
  const services = createServices(ports);
  await services.ready;
  await services.catalog.refreshManifest();
  await services.settings.updateSettings({ onboardingStep: 'done', ...settings });
  const App = createApp(services, { context: getMockContext('apps/guide/src/app'), location: path });
  await render(<App />);
  await act(() => services.ready);
  return services;
}
