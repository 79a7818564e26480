const NodeXMLHttpRequest = require('xhr2');

// Keeps Node's fetch: Expo would replace it with a native module, which Jest mocks.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

// Firestore's React Native build sends its requests through XMLHttpRequest.
globalThis.XMLHttpRequest = class extends NodeXMLHttpRequest {
  send(body) {
    // xhr2 warns about any body on a GET request, even an empty string.
    super.send(body || undefined);
  }
};
