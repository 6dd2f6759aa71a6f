import { fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../App';
import { commonStrings } from '../src/i18n/common';
import { createMemoryStorage, createTestServices } from './support/createTestApp';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// The first test transforms every screen.
jest.setTimeout(120_000);

const { recovery, retry, tabs } = commonStrings.en;

test('the app renders its first screen with the phone versions of its libraries', async () => {
  const { services } = await createTestServices();
  render(<App services={services} />);
  expect(await screen.findByRole('button', { name: tabs.Discover })).toBeSelected();
});

test('launch opens neither the dictionary nor the model before the first screen', async () => {
  const { services } = await createTestServices();
  const openDictionary = jest.spyOn(services.databaseProvider, 'openDictionaryDatabase');
  const loadModel = jest.spyOn(services.inferenceRuntime, 'loadModel');
  services.splashScreen.hideSplash = () => new Promise(() => undefined);
  render(<App services={services} />);
  await screen.findByRole('button', { name: tabs.Discover });
  expect([openDictionary.mock.calls, loadModel.mock.calls]).toEqual([[], []]);
});

test('a user database that cannot be opened shows the recovery screen', async () => {
  const storage = await createMemoryStorage(new Uint8Array(4096).fill(7));
  const { services } = await createTestServices({ storage });
  render(<App services={services} />);
  expect(await screen.findByText(recovery.database)).toBeVisible();
});

test('a rendering error shows a recovery screen that leads back to the app', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const { services } = await createTestServices();
  const getCatalogue = jest
    .spyOn(services.catalogueSource, 'getCatalogue')
    .mockImplementation(() => {
      throw new Error('Injected rendering error');
    });
  render(<App services={services} />);
  await screen.findByText(recovery.rendering);
  getCatalogue.mockRestore();
  fireEvent.press(screen.getByRole('button', { name: retry }));
  expect(await screen.findByRole('button', { name: tabs.Discover })).toBeVisible();
});

test('the splash screen does not cover the recovery screen of a failed first render', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const { services } = await createTestServices();
  const hideSplash = jest.spyOn(services.splashScreen, 'hideSplash');
  jest.spyOn(services.catalogueSource, 'getCatalogue').mockImplementation(() => {
    throw new Error('Injected rendering error');
  });
  render(<App services={services} />);
  await screen.findByText(recovery.rendering);
  expect(hideSplash).toHaveBeenCalled();
});
