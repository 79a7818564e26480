import { setGlobalOptions } from 'firebase-functions/options';
import { FIREBASE_REGION } from '@/domain/common/region';

// An instance serves 80 requests at once, and the loaded bundle alone takes 100 of the default 256 MiB.
setGlobalOptions({ region: FIREBASE_REGION, memory: '512MiB', maxInstances: 10 });
