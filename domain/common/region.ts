/** Johannesburg. Firestore and every function that reads training data run here. */
export const FIREBASE_REGION = 'africa-south1';
