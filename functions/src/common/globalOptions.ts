import { setGlobalOptions } from 'firebase-functions/options';
import { FIREBASE_REGION } from '@/domain/common/region';

setGlobalOptions({ region: FIREBASE_REGION });
