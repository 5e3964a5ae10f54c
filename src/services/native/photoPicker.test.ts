import axios from 'axios';
import { installFormDataPatch } from 'expo/src/winter/FormData';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import NativeFormData from 'react-native/Libraries/Network/FormData';
import RCTNetworking from 'react-native/Libraries/Network/RCTNetworking';
import convertRequestBody from 'react-native/Libraries/Network/convertRequestBody';
import { photoPicker } from './photoPicker';

jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn(), launchImageLibrary: jest.fn() }));

// The globals of a phone: React Native's XMLHttpRequest, and its FormData as Expo's runtime patches it.
jest.mock('axios', () => {
  globalThis.XMLHttpRequest = jest.requireActual('react-native/Libraries/Network/XMLHttpRequest').default;
  globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;
  return jest.requireActual('axios');
});
installFormDataPatch(NativeFormData);

function pickFromLibrary(response) {
  jest.mocked(launchImageLibrary).mockResolvedValueOnce(response);
  return photoPicker.pickPhoto('library');
}

/** Resolves to what axios hands to the native networking module. */
function captureUpload(formData) {
  return new Promise(resolve => {
    jest.spyOn(RCTNetworking, 'sendRequest').mockImplementationOnce((_method, _name, _url, headers, body) => {
      resolve({ headers, body: convertRequestBody(body) });
    });
    axios.post('https://api.example.com/photos', formData);
  });
}

it('returns the photo that the camera took', async () => {
  jest.mocked(launchCamera).mockResolvedValueOnce({ assets: [{ uri: 'file:///cache/a.jpg', type: 'image/jpeg' }] });

  const photo = await photoPicker.pickPhoto('camera');

  expect(photo.uri).toBe('file:///cache/a.jpg');
});

it('asks for the options under which both platforms encode HEIC as JPEG', async () => {
  await pickFromLibrary({ didCancel: true });

  expect(launchImageLibrary).toHaveBeenLastCalledWith(
    expect.objectContaining({ quality: 0.8, assetRepresentationMode: 'compatible' }),
  );
});

it('resolves to null when the user cancels', async () => {
  expect(await pickFromLibrary({ didCancel: true })).toBeNull();
});

it.each(['camera_unavailable', 'permission', 'others'])('rejects on the error code %s', async errorCode => {
  await expect(pickFromLibrary({ errorCode })).rejects.toThrow(`failed with errorCode "${errorCode}"`);
});

it.each([
  ['ios', 'image/jpg', 'image/jpeg'],
  ['ios', 'image/png', 'image/png'],
  ['android', 'image/heic', 'image/jpeg'],
  ['android', 'image/jpeg', 'image/jpeg'],
])('uploads what %s reports as %s with the type %s', async (_platform, type, expected) => {
  const photo = await pickFromLibrary({ assets: [{ uri: 'file:///cache/a', type }] });

  const { body } = await captureUpload(photo.createFormData());

  expect(body.formData).toMatchObject([
    { fieldName: 'file', uri: 'file:///cache/a', headers: { 'content-type': expected } },
  ]);
});

it('leaves the multipart content type and its boundary to the native module', async () => {
  const photo = await pickFromLibrary({ assets: [{ uri: 'file:///cache/a.jpg', type: 'image/jpeg' }] });

  const { headers } = await captureUpload(photo.createFormData());

  expect(Object.keys(headers)).toEqual(['accept']);
});
