import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { ExpoRoot, router, usePathname } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { TextInput, View } from 'react-native';
import { ServicesContext } from '@/context/services';
import { emptyHealthSource } from '@/dev/standIns/healthSource';
import { storedMediaFolderOf } from '@/dev/standIns/mediaFiles';
import { createFakePush } from '@/dev/standIns/push';
import { startSilentRecording } from '@/dev/standIns/recorder';
import { plainSecrets } from '@/dev/standIns/secrets';
import { createTestStore } from '@/test/support/billing';
import { clock } from '@/test/support/clock';
import { createFakeCalling } from '@/test/support/fakeCalling';
import { tap, waitUntilGone } from '@/test/support/gestures';
import { startLink } from '@/test/support/link';
import { setRadio } from '@/test/support/radio';

process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';

function PathnameProbe() {
  return <View testID="pathname" id={usePathname()} />;
}

function TypedDateTimeInput({ label, value, onChange }) {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}

/** Call at the top of a test file. Each test gets a wiped phone that talks to `server`. */
export function setUpPhone(server) {
  const phone = {
    /** Starts the app, as after a kill if it was running. Change `phone.services` first. */
    async open() {
      phone.app?.unmount();
      // Not renderRouter: its fake timers would be captured by the sockets that the app loads.
      phone.app = render(
        <ServicesContext value={phone.services}>
          <ExpoRoot context={getMockContext('./app')} location="/" />
          <PathnameProbe />
        </ServicesContext>,
      );
      phone.app.getPathname = () => screen.getByTestId('pathname').props.id;
      await screen.findAllByRole('button');
    },

    /** Signs in from Welcome, which must be showing. */
    async signIn({ login }) {
      phone.login = login;
      await tap('Sign in');
      await waitUntilGone('Evenkeel');
      await screen.findAllByRole('button');
    },

    async openAs(person, path) {
      await phone.open();
      await phone.signIn(person);
      if (path) await phone.visit(path);
    },

    visit: (path) => act(async () => router.push(path)),

    async goOffline() {
      phone.link.cut();
      await act(async () => setRadio(false));
    },

    async goOnline() {
      phone.link.restore();
      await act(async () => setRadio(true));
    },

    async returnFromBackground() {
      await act(async () => focusManager.setFocused(false));
      await act(async () => focusManager.setFocused(true));
    },
  };

  beforeEach(async () => {
    await AsyncStorage.clear();
    setRadio(true);
    phone.app = undefined;
    phone.link = await startLink(server.url);
    phone.services = {
      apiUrl: phone.link.url,
      now: clock.now,
      phoneZone: () => 'UTC',
      secrets: plainSecrets,
      billing: createTestStore(),
      signInWithProvider: async () => phone.login,
      DateTimeInput: TypedDateTimeInput,
      push: createFakePush(),
      healthSource: emptyHealthSource(),
      calling: createFakeCalling(),
      startRecording: startSilentRecording,
      mediaFolderOf: storedMediaFolderOf,
      emptyCache: async () => {},
      pickFile: async () => null,
      sharePdf: async () => {},
    };
  });

  afterEach(() => phone.link.close());

  return phone;
}
