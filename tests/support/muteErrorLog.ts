/** Keeps the errors that a test file provokes in the functions' code out of the test output. */
export function muteErrorLog() {
  jest.spyOn(jest.requireActual('firebase-functions/logger'), 'error').mockImplementation();
}
