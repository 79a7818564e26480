import * as esbuild from 'esbuild';

import { getFunctionsBuildOptions } from '@/dev/emulators/functionsBundle';

esbuild.buildSync({ ...getFunctionsBuildOptions('functions/dist'), logLevel: 'info' });
