import { useEffect, useImperativeHandle, useState } from 'react';
import { jpeg } from '@/test/support/photos';

/** What the member says when the system asks about the camera. */
export const camera = { isAllowed: true };

async function picture() {
  return {
    uri: `data:image/jpeg;base64,${(await jpeg()).toString('base64')}`,
    width: 64,
    height: 48,
  };
}

const UNASKED = { status: 'undetermined', granted: false, canAskAgain: true };

export const expoCamera = {
  useCameraPermissions() {
    const [permission, setPermission] = useState(UNASKED);
    const answer = {
      status: camera.isAllowed ? 'granted' : 'denied',
      granted: camera.isAllowed,
      canAskAgain: false,
    };
    const ask = async () => setPermission(answer);
    return [permission, ask, ask];
  },
  CameraView: function CameraView({ ref, onCameraReady }) {
    useImperativeHandle(ref, () => ({ takePictureAsync: picture }));
    useEffect(() => onCameraReady(), [onCameraReady]);
    return null;
  },
};

export const expoImagePicker = {
  launchImageLibraryAsync: async () => ({ canceled: false, assets: [await picture()] }),
};

export const expoImageManipulator = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: (uri) => ({
      renderAsync: async () => ({ saveAsync: async () => ({ uri }), release() {} }),
      release() {},
    }),
  },
};
