import { screen } from '@testing-library/react-native';
import { EXAMPLE_ENGINE_URL } from '@dev/fakes/storeSession';
import { MOCK_TOKEN } from '@dev/mock-engine/options';
import { pressButton, renderApp, typeText, type RenderAppOptions } from './renderApp';

/** Launches a fresh install, and goes from Welcome to Connect. */
export async function openConnectScreen(options: RenderAppOptions = {}) {
  const app = await renderApp({ ...options, session: 'none' });
  await pressButton('Connect engine');
  return app;
}

export async function submitConnection({ url = EXAMPLE_ENGINE_URL, token = MOCK_TOKEN } = {}) {
  await typeText('Engine URL', url);
  await typeText('API token', token);
  await pressButton('Test');
}

export async function addHeader(name: string, value: string) {
  if (!screen.queryByRole('button', { name: 'Add header' })) await pressButton(/^Advanced/);
  await pressButton('Add header');
  const rowNumber = screen.getAllByLabelText(/^Header \d+ name$/).length;
  await typeText(`Header ${rowNumber} name`, name);
  await typeText(`Header ${rowNumber} value`, value);
}
