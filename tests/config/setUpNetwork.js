const { Buffer } = require('node:buffer');
const { Agent } = require('node:http');
const NodeXMLHttpRequest = require('xhr2');

// Expo's fetch is a native module, so Node's sends the requests.
jest.mock('expo/fetch', () => ({ fetch: globalThis.fetch }));

// The Firestore emulator closes a connection after each response. A request on a reused one fails,
// and after a second failure the SDK waits 5 to 15 s.
NodeXMLHttpRequest.nodejsSet({ httpAgent: new Agent({ keepAlive: false }) });

// Firestore's React Native build sends its requests through XMLHttpRequest.
globalThis.XMLHttpRequest = class extends NodeXMLHttpRequest {
  send(body) {
    // xhr2 warns about any body on a GET request, even an empty string.
    super.send(body || undefined);
  }

  // React Native exposes the text of an open response. xhr2 does not, so a streamed result stalls.
  _onHttpResponseData(response, data) {
    if (this._response === response) {
      this.responseText = Buffer.concat([...this._responseParts, data]).toString();
      this.readyState = NodeXMLHttpRequest.HEADERS_RECEIVED;
    }
    super._onHttpResponseData(response, data);
  }
};
