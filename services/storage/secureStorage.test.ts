import { setItemAsync } from 'expo-secure-store';
import { secureStorage } from './secureStorage';

const mockValues = new Map();

// Enforces the key pattern of expo-secure-store's source, and the size above which a write can fail.
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockValues.get(key) ?? null,
  deleteItemAsync: async (key) => void mockValues.delete(key),
  setItemAsync: jest.fn(async (key, value) => {
    if (!/^[\w.-]+$/.test(key) || new TextEncoder().encode(value).length > 2048) {
      throw new Error(`SecureStore refuses key ${key}`);
    }
    mockValues.set(key, value);
  }),
}));

const FIREBASE_KEY = 'firebase:authUser:api-key:[DEFAULT]';
const LONG_VALUE = 'Muḓau 🔧 '.repeat(700);

beforeEach(() => mockValues.clear());

describe('secureStorage', () => {
  it("returns a long value that was stored under Firebase's key", async () => {
    await secureStorage.setItem(FIREBASE_KEY, LONG_VALUE);
    expect(await secureStorage.getItem(FIREBASE_KEY)).toBe(LONG_VALUE);
  });

  it('returns null for a missing key', async () => {
    expect(await secureStorage.getItem(FIREBASE_KEY)).toBeNull();
  });

  it('keeps the last of two simultaneous writes', async () => {
    await Promise.all([
      secureStorage.setItem(FIREBASE_KEY, LONG_VALUE),
      secureStorage.setItem(FIREBASE_KEY, 'short'),
    ]);
    expect(await secureStorage.getItem(FIREBASE_KEY)).toBe('short');
  });

  it('keeps the old value when a write is interrupted', async () => {
    await secureStorage.setItem(FIREBASE_KEY, 'old');
    setItemAsync.mockRejectedValueOnce(new Error('interrupted'));
    await expect(secureStorage.setItem(FIREBASE_KEY, LONG_VALUE)).rejects.toThrow('interrupted');
    expect(await secureStorage.getItem(FIREBASE_KEY)).toBe('old');
  });

  it('leaves no chunk after a value is replaced and removed', async () => {
    await secureStorage.setItem(FIREBASE_KEY, LONG_VALUE);
    await secureStorage.setItem(FIREBASE_KEY, 'short');
    await secureStorage.removeItem(FIREBASE_KEY);
    expect(mockValues.size).toBe(0);
  });

  it('replaces a value that can no longer be read', async () => {
    await secureStorage.setItem(FIREBASE_KEY, 'old');
    mockValues.forEach((_, key) => mockValues.set(key, 'unreadable'));
    await secureStorage.setItem(FIREBASE_KEY, 'new');
    expect(await secureStorage.getItem(FIREBASE_KEY)).toBe('new');
  });
});
