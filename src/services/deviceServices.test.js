import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import * as DocumentPicker from 'expo-document-picker';
import { File } from 'expo-file-system';
import { getLinkingURL } from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import * as Sharing from 'expo-sharing';
import * as WebBrowser from 'expo-web-browser';
import { AppState, Linking } from 'react-native';

import { TOKENS } from '../../test/fakeServices';
import { createDeviceServices } from './deviceServices';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    executionEnvironment: 'standalone',
    expoConfig: { scheme: 'com.pergola.app', extra: { apiUrl: 'https://api.example.com' } },
  },
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), getLinkingURL: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => items.set(key, value)),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

const { browserSheet, dialer, files, network, tokenStorage } = createDeviceServices();

describe('tokenStorage', () => {
  test('keeps both tokens in one SecureStore item', async () => {
    await tokenStorage.save(TOKENS);
    expect(SecureStore.setItemAsync).toHaveBeenCalledTimes(1);
    expect(await tokenStorage.load()).toEqual(TOKENS);
  });

  test('loads null once cleared', async () => {
    await tokenStorage.save(TOKENS);
    await tokenStorage.clear();
    expect(await tokenStorage.load()).toBeNull();
  });

  test('loads null after a reinstall, which keeps the keychain', async () => {
    await tokenStorage.save(TOKENS);
    await AsyncStorage.clear();
    expect(await tokenStorage.load()).toBeNull();
  });
});

describe('browserSheet links', () => {
  const REDIRECT_URL = 'com.pergola.app://auth?code=1';
  const emitLink = () => Linking.addEventListener.mock.lastCall[1]({ url: REDIRECT_URL });

  test('include the one that launched the app', () => {
    const listener = jest.fn();
    getLinkingURL.mockReturnValueOnce(REDIRECT_URL);
    browserSheet.subscribeToLinks(listener);
    expect(listener).toHaveBeenCalledWith(REDIRECT_URL);
  });

  test('include one that follows a dismissal', async () => {
    const listener = jest.fn();
    browserSheet.subscribeToLinks(listener);
    WebBrowser.openAuthSessionAsync.mockResolvedValue({ type: 'dismiss' });
    await browserSheet.open('https://api.example.com', 'com.pergola.app://auth');
    emitLink();
    expect(listener).toHaveBeenCalledWith(REDIRECT_URL);
  });

  test('exclude the one that an open sheet returns', async () => {
    const listener = jest.fn();
    browserSheet.subscribeToLinks(listener);
    WebBrowser.openAuthSessionAsync.mockResolvedValue({ type: 'success', url: REDIRECT_URL });
    const result = browserSheet.open('https://api.example.com', 'com.pergola.app://auth');
    emitLink();
    await result;
    expect(listener).not.toHaveBeenCalled();
  });
});

describe('browserSheet', () => {
  test("redirects to the app's scheme", () => {
    expect(browserSheet.getRedirectUri()).toBe('com.pergola.app://auth');
  });

  test.each([
    [{ type: 'success', url: 'com.pergola.app://auth?code=1' }, 'com.pergola.app://auth?code=1'],
    [{ type: 'cancel' }, null],
    [{ type: 'dismiss' }, null],
    [{ type: 'locked' }, null],
  ])('maps the result %j to %s', async (result, expectedUrl) => {
    WebBrowser.openAuthSessionAsync.mockResolvedValue(result);
    expect(await browserSheet.open('https://api.example.com', 'com.pergola.app://auth')).toBe(expectedUrl);
  });
});

describe('dialer', () => {
  test('opens a tel: URL', async () => {
    await dialer.dial('+447400123456');
    expect(Linking.openURL).toHaveBeenCalledWith('tel:+447400123456');
  });

  test('rejects when no app handles the URL', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
    await expect(dialer.dial('+447400123456')).rejects.toThrow('Unable to open URL');
  });
});

describe('network', () => {
  test('checks again when the app returns to the foreground', () => {
    AppState.addEventListener.mock.lastCall[1]('active');
    expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
  });

  test("probes the server's health route", async () => {
    const [[configuration]] = NetInfo.configure.mock.calls;
    expect(configuration).toMatchObject({
      reachabilityUrl: 'https://api.example.com/health',
      reachabilityMethod: 'GET',
    });
    expect(await configuration.reachabilityTest({ status: 200 })).toBe(true);
  });

  test.each([
    [{ isConnected: true, isInternetReachable: true }, true],
    [{ isConnected: null, isInternetReachable: null }, true],
    [{ isConnected: true, isInternetReachable: false }, false],
    [{ isConnected: false, isInternetReachable: null }, false],
  ])('maps the state %j to %s', (state, expectedIsConnected) => {
    const listener = jest.fn();
    network.subscribe(listener);
    NetInfo.addEventListener.mock.lastCall[0](state);
    expect(listener).toHaveBeenCalledWith(expectedIsConnected);
  });
});

describe('files', () => {
  test('picks nothing when the user cancels', async () => {
    DocumentPicker.getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await files.pickDocument()).toBeNull();
  });

  test('gives a document of unknown type a content type', async () => {
    const asset = { name: 'stays.csv', size: 12, uri: 'file:///cache/stays.csv' };
    DocumentPicker.getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });
    const { formPart } = await files.pickDocument();
    expect(formPart).toEqual({ uri: asset.uri, name: 'stays.csv', type: 'application/octet-stream' });
  });

  test('shares the latest text written under a file name', async () => {
    await files.shareTextFile({ fileName: 'bookings.csv', text: 'first' });
    await files.shareTextFile({ fileName: 'bookings.csv', text: 'José' });
    expect(await new File(Sharing.shareAsync.mock.lastCall[0]).text()).toBe('José');
  });
});
