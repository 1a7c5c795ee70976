import { FUNCTIONS_REGION } from '@aljihu/contracts';
import { DEV_PORTS, DEV_PROJECT_ID, LOOPBACK_HOST } from '../environment/addresses';

export function getFunctionUrl(name: string): string {
  return `http://${LOOPBACK_HOST}:${DEV_PORTS.functions}/${DEV_PROJECT_ID}/${FUNCTIONS_REGION}/${name}`;
}
