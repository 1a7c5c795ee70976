import { LOOPBACK_ENVIRONMENT } from './loopbackEnvironment';

Object.assign(process.env, LOOPBACK_ENVIRONMENT);
